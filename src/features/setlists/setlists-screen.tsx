import type { Setlist } from '@salterio/core/contracts/setlists';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Segments } from '@/components/ui/segments';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { Tag } from '@/components/ui/tag';
import { Grid, Tile } from '@/components/ui/tile';
import { requireAccount } from '@/features/accounts/gate';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useSyncReady } from '@/features/sync/collection';
import { useAccount } from '@/lib/session';

import { useSetlists } from './collections';
import { today } from './dates';
import { DetailsSheet } from './details-sheet';
import { setlistEdits } from './edits';
import { setlistRoute } from './routes';
import { SetlistRow } from './setlist-row';

const FILTERS = ['all', 'own', 'shared'] as const;

type Entry = Setlist | 'upcoming' | 'past';

/** The next service first, and then the past ones from the latest. */
function underHeadings(latestFirst: Setlist[]): Entry[] {
  const day = today();
  const upcoming = latestFirst.filter(({ date }) => date >= day).reverse();
  const past = latestFirst.filter(({ date }) => date < day);
  const part = (heading: Entry, lists: Setlist[]) => (lists.length > 0 ? [heading, ...lists] : []);
  return [...part('upcoming', upcoming), ...part('past', past)];
}

function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  if (typeof entry === 'string') {
    return (
      <View paddingTop={20} paddingBottom={4}>
        <SectionTitle title={t(`setlists.${entry}`)} />
      </View>
    );
  }
  const { length: people } = entry.members;
  return (
    <SetlistRow
      setlist={entry}
      trailing={people > 1 && <Tag icon="people" label={String(people)} />}
      onPress={() => router.push(setlistRoute(entry.id))}
    />
  );
}

export function SetlistsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const ready = useSyncReady();
  const all = useSetlists();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [creating, setCreating] = useState(false);
  const own = all.filter(({ ownerId }) => ownerId === account?.id);
  const shared = all.filter(({ ownerId }) => ownerId !== account?.id);
  const mixed = own.length > 0 && shared.length > 0;

  const empty = account ? (
    <EmptyState icon="list-outline" title={t('setlists.empty')} hint={t('setlists.emptyHint')} />
  ) : (
    <SignInPrompt icon="radio" title={t('setlists.signIn')} message={t('setlists.signInHint')} />
  );

  return (
    <Screen kind="tab" title={t('common.tabs.stage')} scroll={false}>
      <List
        data={underHeadings(mixed ? { all, own, shared }[filter] : all)}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListEmptyComponent={ready ? empty : <Skeleton />}
        ListHeaderComponent={
          <YStack gap={14}>
            <Grid columns={2}>
              <Tile
                icon="add"
                hue="sky"
                title={t('setlists.create')}
                hint={t('setlists.createHint')}
                onPress={async () => setCreating(!!(account ?? (await requireAccount())))}
              />
              <Tile
                icon="qr-code"
                hue="violet"
                title={t('setlists.scan')}
                hint={t('setlists.scanHint')}
                onPress={() => router.push('/scan')}
              />
            </Grid>
            {mixed && (
              <Segments
                label={t('setlists.which')}
                options={FILTERS.map((value) => ({ value, label: t(`setlists.filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </YStack>
        }
      />
      <DetailsSheet
        open={creating}
        onClose={() => setCreating(false)}
        title={t('setlists.create')}
        action={t('setlists.createAction')}
        onSave={async (details) => router.push(setlistRoute(await setlistEdits.create(details)))}
      />
    </Screen>
  );
}
