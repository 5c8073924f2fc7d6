import type { DeviceSession } from '@salterio/core/contracts/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Group, GroupRow } from '@/components/ui/group';
import { QueryView } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/lib/preferences';
import { queryClient } from '@/lib/queries';
import { toast } from '@/lib/toast';

import { AccountScreen } from './account-screen';
import { listDevices, revokeDevice } from './accounts-api';

const DEVICES_KEY = ['devices'];

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation();
  const device = session.deviceName || t('accounts.devices.unnamed');
  const date = new Date(session.lastUsedAt).toLocaleDateString(useLanguage());
  const label = t('accounts.devices.revoke', { device });
  const revoking = useMutation({
    mutationFn: () => revokeDevice(session.id),
    onError: toast.error,
    onSettled: () => queryClient.invalidateQueries({ queryKey: DEVICES_KEY }),
  });

  async function revoke() {
    const confirmed = await askToConfirm({
      title: label,
      message: t('accounts.devices.revokeMessage'),
      confirmLabel: t('accounts.signOut.action'),
      danger: true,
    });
    if (confirmed) revoking.mutate();
  }

  return (
    <GroupRow
      icon="phone-portrait-outline"
      label={device}
      hint={
        session.current ? t('accounts.devices.current') : t('accounts.devices.lastUsed', { date })
      }
      trailing={
        !session.current && (
          <IconButton
            kind="danger"
            icon="log-out-outline"
            label={label}
            disabled={revoking.isPending}
            onPress={revoke}
          />
        )
      }
    />
  );
}

function DeviceList() {
  const { t } = useTranslation();
  const devices = useQuery({ queryKey: DEVICES_KEY, queryFn: listDevices, staleTime: 0 });
  return (
    <QueryView query={devices}>
      {(sessions) => (
        <>
          <Text tone="secondary">{t('accounts.devices.hint')}</Text>
          <Group>
            {sessions.map((session) => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </Group>
        </>
      )}
    </QueryView>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return <AccountScreen title={t('accounts.devices.title')}>{() => <DeviceList />}</AccountScreen>;
}
