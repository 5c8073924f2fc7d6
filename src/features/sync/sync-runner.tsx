import { syncNudge } from '@salterio/core/contracts/sync';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { connectionActions } from '@/lib/connection';
import { onForeground } from '@/lib/foreground';
import { codeText } from '@/lib/i18n/error-text';
import { useAccount, useHasSession } from '@/lib/session';
import { holdSocket, onSocketEvent } from '@/lib/socket';
import { toast } from '@/lib/toast';

import { usePendingChanges } from './pending';
import { syncActions } from './schedule';

const sync = () => void syncActions.syncNow();

function useSyncTriggers() {
  const accountId = useAccount()?.id;
  const hasSession = useHasSession();
  useEffect(() => {
    if (accountId) sync();
    if (!hasSession) return;
    const stops = [
      onForeground(sync),
      connectionActions.onChange((offline) => offline || sync()),
      onSocketEvent(syncNudge, ({ cursor }) => void syncActions.catchUpTo(cursor)),
      holdSocket(sync),
    ];
    return () => stops.forEach((stop) => stop());
  }, [accountId, hasSession]);
}

function useRefusalToast() {
  const { t } = useTranslation();
  const changes = usePendingChanges();
  const told = useRef(new Set<string>());
  useEffect(() => {
    const untold = changes.filter(({ id, refusal }) => refusal && !told.current.has(id));
    for (const { id } of untold) told.current.add(id);
    const code = untold[0]?.refusal?.code;
    if (!code) return;
    toast.show(t('sync.refusedToast', { reason: codeText(code) }), {
      label: t('sync.see'),
      onPress: () => router.navigate('/pending-changes'),
    });
  }, [changes, t]);
}

/** Syncs whenever there may be news, and tells the user of a change that was refused. */
export function SyncRunner() {
  useSyncTriggers();
  useRefusalToast();
  return null;
}
