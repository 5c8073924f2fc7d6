import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/confirm';
import { requireAccount } from '@/features/accounts/gate';
import { planActions } from '@/features/plans/store';
import { hasErrorCode } from '@/lib/api-error';

import { sendTake, useClips } from './harmonizer-api';
import { takeActions, useChosenVoices } from './store';
import type { Take } from './take';
import { useRemaining } from './use-remaining';

const isOverLimit = (error: unknown) => hasErrorCode(error, 'upgrade-required');
const offerUpgrade = () => planActions.offerUpgrade('harmonizer');

/** Uploads a take once the user has confirmed it, and opens its clip. */
export function useSending(take: Take) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const voices = useChosenVoices();
  const remaining = useRemaining();
  // After a lost answer the server has counted this take, and sending it again is free.
  const isCounted = useClips().data?.clips.some(({ id }) => id === take.id);
  const [share, setShare] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sendTake(take, voices, { onProgress: setShare }),
    onSuccess({ id }) {
      takeActions.markSent(take);
      if (navigation.isFocused()) router.push({ pathname: '/harmonizer/[id]', params: { id } });
    },
    onError: (refusal) => isOverLimit(refusal) && offerUpgrade(),
  });

  async function send() {
    if (remaining === 0 && !isCounted) return offerUpgrade();
    if (!(await requireAccount())) return;
    const confirmed = await askToConfirm({
      title: t('harmonizer.confirmTitle'),
      message: t('harmonizer.confirmMessage'),
      confirmLabel: t('harmonizer.confirm'),
    });
    setShare(0);
    if (confirmed) mutate();
  }

  return { send, sending: isPending, share, error: isOverLimit(error) ? null : error };
}
