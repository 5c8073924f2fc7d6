import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { SessionNotice } from '@/features/accounts/session-notice';
import { useIsOffline } from '@/lib/connection';
import { useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { ChangeRow } from './change-row';
import { useSyncReady } from './collection';
import { usePendingChanges, useUnsentCount } from './pending';
import { syncActions, useIsSyncing } from './schedule';

function WhyWaiting() {
  const { t } = useTranslation();
  const hasSession = useHasSession();
  const offline = useIsOffline();
  const syncing = useIsSyncing();

  async function sendNow() {
    if ((await syncActions.syncNow()) === 'unreachable') toast.show(t('sync.stillWaiting'));
  }

  if (!hasSession) return <SessionNotice text={t('sync.waitingForSignIn')} />;
  if (syncing && !offline) return <Notice icon="cloud-upload" text={t('sync.sending')} />;
  return (
    <Notice
      tone="paid"
      icon="cloud-offline"
      text={t(offline ? 'sync.waitingForConnection' : 'sync.waitingForServer')}
      action={{ label: t('sync.sendNow'), onPress: sendNow }}
    />
  );
}

export function PendingScreen() {
  const { t } = useTranslation();
  const ready = useSyncReady();
  const changes = usePendingChanges();
  const count = useUnsentCount();
  const refusedFirst = [...changes].sort((a, b) => Number(!a.refusal) - Number(!b.refusal));

  return (
    <Screen
      title={t('sync.title')}
      subtitle={count > 0 ? t('sync.unsent', { count }) : undefined}
      scroll={false}>
      {count > 0 && <WhyWaiting />}
      <List
        data={refusedFirst}
        keyExtractor={({ id }) => id}
        getItemType={({ refusal }) => (refusal ? 'refused' : 'unsent')}
        renderItem={({ item }) => <ChangeRow change={item} />}
        ListEmptyComponent={
          ready ? (
            <EmptyState
              icon="cloud-done-outline"
              title={t('sync.allSent')}
              hint={t('sync.allSentHint')}
            />
          ) : (
            <Skeleton rows={3} />
          )
        }
      />
    </Screen>
  );
}
