import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Cover } from '@/components/ui/cover';
import { Group, GroupRow } from '@/components/ui/group';
import { Screen } from '@/components/ui/screen';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FORM_WIDTH } from '@/constants/metrics';
import { requireAccount } from '@/features/accounts/gate';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { leaveChurch } from './churches-api';
import { JoinChurchForm } from './join-church-form';

function LeaveButton() {
  const { t } = useTranslation();
  const leaving = useMutation({ mutationFn: leaveChurch, onError: toast.error });

  async function leave() {
    const account = await requireAccount();
    if (!account?.church) return;
    const confirmed = await askToConfirm({
      title: t('churches.leaveTitle', { name: account.church.name }),
      message: t(`churches.leaveMessages.${account.plan === 'pro' ? 'pro' : 'church'}`),
      confirmLabel: t('churches.leave'),
      danger: true,
    });
    if (confirmed) leaving.mutate();
  }

  return (
    <Button kind="danger" label={t('churches.leave')} busy={leaving.isPending} onPress={leave} />
  );
}

export function MyChurchScreen() {
  const { t } = useTranslation();
  const church = useAccount()?.church;
  return (
    <Screen title={t('churches.title')} maxWidth={FORM_WIDTH}>
      <YStack alignItems="center" gap={6} paddingVertical={8}>
        <Cover hue="dusk" icon="home" size={72} />
        <Text role="heading" variant="section" textAlign="center" marginTop={8}>
          {church ? church.name : t('churches.joinTitle')}
        </Text>
        <Text tone="secondary" textAlign="center">
          {church ? church.city : t('churches.joinHint')}
        </Text>
        {church && <Tag tone="paid" icon="diamond" label={t(`plans.names.${church.plan}`)} />}
      </YStack>
      {!church && <JoinChurchForm />}
      <Group title={t('churches.benefits')}>
        <GroupRow icon="diamond-outline" label={t('churches.pro')} />
        <GroupRow icon="musical-notes-outline" label={t('churches.songs')} />
        <GroupRow icon="people-outline" label={t('churches.wall')} />
      </Group>
      {church && <LeaveButton />}
    </Screen>
  );
}
