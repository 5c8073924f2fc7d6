import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/confirm';
import { Group, GroupRow } from '@/components/ui/group';
import { signOut } from '@/features/accounts/accounts-api';
import { usePendingChanges } from '@/features/sync/pending';

import { countDrafts } from './count-drafts';

export function AccountGroup({ churchName }: { churchName?: string }) {
  const { t } = useTranslation();
  // A refused change counts too: it can still be tried again, and only this device has it.
  const count = usePendingChanges().length;

  async function confirmSignOut() {
    const drafts = await countDrafts();
    const loss = count > 0 ? 'unsent' : 'drafts';
    const confirmed = await askToConfirm(
      count + drafts > 0
        ? {
            title: t(`accounts.signOut.${loss}Title`, { count: count || drafts }),
            message: t(`accounts.signOut.${loss}Message`),
            confirmLabel: t('accounts.signOut.anyway'),
            danger: true,
          }
        : {
            title: t('accounts.signOut.title'),
            message: t('accounts.signOut.message'),
            confirmLabel: t('accounts.signOut.action'),
          },
    );
    if (confirmed) await signOut();
  }

  return (
    <Group title={t('more.account')}>
      <GroupRow
        icon="home-outline"
        label={t('churches.title')}
        value={churchName}
        onPress={() => router.push('/my-church')}
      />
      <GroupRow
        icon="phone-portrait-outline"
        label={t('accounts.devices.title')}
        onPress={() => router.push('/devices')}
      />
      <GroupRow
        icon="log-out-outline"
        label={t('accounts.signOut.action')}
        trailing={null}
        onPress={confirmSignOut}
      />
      <GroupRow
        danger
        icon="trash-outline"
        label={t('accounts.deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
    </Group>
  );
}
