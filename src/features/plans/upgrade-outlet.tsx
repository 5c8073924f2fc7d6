import { isPaidPlan } from '@salterio/core/rules/plans';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { requireAccount } from '@/features/accounts/gate';
import { errorText } from '@/lib/i18n/error-text';
import { services } from '@/lib/services';
import { sessionActions, useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { ProBenefits } from './pro-benefits';
import { planActions, useIsPaid, useUpgradeOffer } from './store';
import { UpgradeFrame } from './upgrade-frame';

async function purchasePro() {
  const { billing } = services();
  const account = sessionActions.account();
  const outcome = await billing.purchase('pro');
  if (account && outcome === 'purchased') {
    sessionActions.update({ ...account, plan: await billing.getPlan() });
  }
  return outcome;
}

/** The upgrade sheet, which `planActions.offerUpgrade` opens from anywhere. */
export function UpgradeOutlet() {
  const { t } = useTranslation();
  const { open, reason } = useUpgradeOffer();
  const paid = useIsPaid();
  const signedIn = useHasSession();
  const purchase = useMutation({
    mutationFn: purchasePro,
    onSuccess(outcome) {
      if (outcome !== 'purchased') return;
      planActions.closeOffer();
      toast.show(t('plans.purchased'));
    },
  });

  function close() {
    planActions.closeOffer();
    purchase.reset();
  }

  async function buy() {
    if (!signedIn) {
      close();
      const account = await requireAccount();
      if (!account) return;
      planActions.offerUpgrade(reason);
      if (isPaidPlan(account.plan)) return;
    }
    purchase.mutate();
  }

  function enterChurchCode() {
    close();
    router.push('/my-church');
  }

  const ways = (
    <>
      {purchase.error && (
        <Notice tone="danger" icon="alert-circle" text={errorText(purchase.error)} />
      )}
      <YStack aria-live="polite">
        {purchase.data === 'unavailable' ? (
          <Notice tone="paid" text={t('plans.unavailable')} />
        ) : (
          <Button large label={t('plans.purchase')} busy={purchase.isPending} onPress={buy} />
        )}
      </YStack>
      <Button kind="plain" label={t('plans.haveCode')} onPress={enterChurchCode} />
    </>
  );

  return (
    <UpgradeFrame open={open} onClose={close} title={t('plans.title')} footer={paid ? null : ways}>
      <YStack testID="upgrade-sheet" gap={16}>
        <YStack alignItems="center" gap={12}>
          <Cover hue="wheat" icon="diamond" size={64} radius={32} />
          <Text variant="section" textAlign="center" maxWidth={300}>
            {t(paid ? 'plans.included' : `plans.reasons.${reason}`)}
          </Text>
        </YStack>
        <ProBenefits first={reason} />
      </YStack>
    </UpgradeFrame>
  );
}
