import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Group, GroupRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { errorText } from '@/lib/i18n/error-text';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

import { AccountScreen } from './account-screen';
import { deleteAccount } from './accounts-api';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast.show(t('accounts.deletion.done')),
  });

  async function confirm() {
    const confirmed = await askToConfirm({
      title: t('accounts.deletion.confirmTitle'),
      message: t('accounts.deletion.confirmMessage'),
      confirmLabel: t('accounts.deletion.confirm'),
      danger: true,
    });
    if (confirmed) mutate(undefined, { onSuccess: goBack });
  }

  return (
    <AccountScreen title={t('accounts.deletion.title')}>
      {({ authSubject: email }) => (
        <>
          <Text variant="reading">{t('accounts.deletion.warning', { email })}</Text>
          <Group title={t('accounts.deletion.erased')}>
            <GroupRow icon="musical-notes-outline" label={t('accounts.deletion.songs')} />
            <GroupRow icon="chatbubbles-outline" label={t('accounts.deletion.community')} />
            <GroupRow icon="images-outline" label={t('accounts.deletion.media')} />
            <GroupRow icon="ribbon-outline" label={t('accounts.deletion.progress')} />
          </Group>
          <Text tone="secondary">{t('accounts.deletion.timing')}</Text>
          {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
          <Button
            large
            kind="danger"
            label={t('accounts.deletion.action')}
            busy={isPending}
            onPress={confirm}
          />
        </>
      )}
    </AccountScreen>
  );
}
