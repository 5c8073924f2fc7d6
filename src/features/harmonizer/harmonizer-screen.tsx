import { YStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorNotice } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { WIDE_FROM } from '@/constants/metrics';
import { requireAccount } from '@/features/accounts/gate';
import { useHasSession } from '@/lib/session';

import { Allowance } from './allowance';
import { ClipRow } from './clip-row';
import { useClips } from './harmonizer-api';
import { RecordPanel } from './record-panel';
import { takeActions, useTake } from './store';
import { TakeReview } from './take-review';

/** What stands under the list's title while there is no list to show, or an old one. */
function ListState() {
  const { t } = useTranslation();
  const { data, error, refetch } = useClips();
  if (!useHasSession()) {
    const action = { label: t('accounts.signIn'), onPress: () => void requireAccount() };
    return <Notice icon="person-circle" text={t('harmonizer.signIn')} action={action} />;
  }
  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!data) return <Skeleton rows={2} />;
  return data.clips.length === 0 && <Text tone="secondary">{t('harmonizer.noClips')}</Text>;
}

export function HarmonizerScreen() {
  const { t } = useTranslation();
  const take = useTake();
  const clips = useClips().data?.clips;
  useEffect(() => {
    if (take === undefined) void takeActions.restore();
  }, [take]);

  if (take === undefined) {
    return (
      <Screen title={t('harmonizer.title')} maxWidth={WIDE_FROM}>
        <Skeleton />
      </Screen>
    );
  }
  if (take) return <TakeReview key={take.id} take={take} />;

  return (
    <Screen title={t('harmonizer.title')} scroll={false} maxWidth={WIDE_FROM}>
      <List
        data={clips}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ClipRow clip={item} />}
        ListHeaderComponent={
          <YStack gap={20} paddingTop={8} paddingBottom={4}>
            <RecordPanel />
            <Allowance />
            <YStack gap={8}>
              <SectionTitle title={t('harmonizer.clips')} />
              <ListState />
            </YStack>
          </YStack>
        }
      />
    </Screen>
  );
}
