import type { SermonOutline } from '@salterio/core/contracts/sermons';
import { foldText } from '@salterio/core/text/fold';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { useReferenceReader } from '@/features/bible/use-reference-reader';
import { useSyncReady } from '@/features/sync/collection';
import { useSettled } from '@/hooks/use-settled';
import { useIsOffline } from '@/lib/connection';
import { useLanguage } from '@/lib/preferences';
import { useAccount } from '@/lib/session';

import { SermonsSignIn } from './missing-outline';
import { OutlineRow } from './outline-row';
import { useOutlines } from './store';

const SEARCH_FROM = 6;

const startOutline = () =>
  router.push({ pathname: '/sermons/[id]', params: { id: randomUUID(), fresh: 'yes' } });

const textOf = ({ title, passage, points }: SermonOutline) =>
  foldText([title, passage, ...points].join(' '));

function OutlineList() {
  const { t } = useTranslation();
  const language = useLanguage();
  const all = useOutlines();
  const ready = useSyncReady();
  const [typed, setTyped] = useState('');
  const query = foldText(useSettled(typed));

  if (!all.length) {
    return ready ? (
      <EmptyState
        icon="document-text-outline"
        title={t('sermons.empty')}
        hint={t('sermons.pitch')}
        action={{ label: t('sermons.first'), icon: 'add', onPress: startOutline }}
      />
    ) : (
      <Skeleton />
    );
  }
  return (
    <>
      {(all.length >= SEARCH_FROM || typed !== '') && (
        <SearchField label={t('sermons.search')} value={typed} onChangeText={setTyped} />
      )}
      <List
        data={query ? all.filter((outline) => textOf(outline).includes(query)) : all}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState icon="search" title={t('sermons.noMatch')} hint={t('sermons.noMatchHint')} />
        }
        renderItem={({ item }) => (
          <OutlineRow
            outline={item}
            onPress={() => router.push(`/sermons/${item.id}`)}
            trailing={
              <Text variant="detail" tone="tertiary" flexShrink={0} maxFontSizeMultiplier={1.1}>
                {new Date(item.updatedAt).toLocaleDateString(language, {
                  day: 'numeric',
                  month: 'short',
                })}
              </Text>
            }
          />
        )}
      />
    </>
  );
}

export function SermonsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const offline = useIsOffline();
  useReferenceReader();
  return (
    <Screen
      title={t('sermons.title')}
      scroll={false}
      actions={
        account && (
          <IconButton kind="primary" icon="add" label={t('sermons.new')} onPress={startOutline} />
        )
      }>
      {account && offline && (
        <Notice tone="paid" icon="cloud-offline" text={t('sermons.offline')} />
      )}
      {account ? <OutlineList /> : <SermonsSignIn />}
    </Screen>
  );
}
