import type { ClipFailure, HarmonyClip } from '@salterio/core/contracts/harmonizer';
import { parseKey } from '@salterio/core/music/key';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorNotice, ErrorState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useIsPaid } from '@/features/plans/store';
import { hasErrorCode } from '@/lib/api-error';
import { useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { ClipActions } from './clip-actions';
import { ClipPlayer } from './clip-player';
import { ClipProgress } from './clip-progress';
import { deleteClip, useClip } from './harmonizer-api';
import { KeyCorrection } from './key-correction';
import { takeActions } from './store';
import { useClipTitle } from './use-clip-title';

const FAILURE_ICONS: Record<ClipFailure, IconName> = {
  silent: 'volume-mute-outline',
  noMelody: 'pulse-outline',
  tooLong: 'timer-outline',
  notAudio: 'document-outline',
  internal: 'alert-circle-outline',
};

function ClipView({ clip, notice }: { clip: HarmonyClip; notice: ReactNode }) {
  const { t } = useTranslation();
  const paid = useIsPaid();
  const { id, status, failure, arrangement } = clip;
  const key = arrangement && parseKey(arrangement.key);
  const done = status === 'done';
  const removal = useMutation({
    mutationFn: () => deleteClip(id),
    onSuccess: () => router.dismissTo('/harmonizer'),
    onError: toast.error,
  });

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('harmonizer.deleteTitle'),
      message: t('harmonizer.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) removal.mutate();
  }

  function tryAgain() {
    if (failure === 'internal') takeActions.bringBack(id);
    removal.mutate();
  }

  return (
    <Screen
      title={useClipTitle(clip)}
      subtitle={done && !clip.saved ? t('harmonizer.unsaved') : undefined}
      actions={
        <IconButton
          icon="trash-outline"
          label={t('common.delete')}
          disabled={removal.isPending}
          onPress={remove}
        />
      }
      footer={done && <ClipActions clip={clip} />}>
      {notice}
      {status === 'queued' && <ClipProgress share={clip.progress} />}
      {status === 'failed' && failure && (
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          title={t(`harmonizer.failures.${failure}.title`)}
          hint={t(`harmonizer.failures.${failure}.hint`)}
          action={{ label: t('harmonizer.tryAgain'), onPress: tryAgain }}>
          {!paid && (
            <Text variant="detail" tone="secondary" textAlign="center" marginTop={8}>
              {t('harmonizer.notCounted')}
            </Text>
          )}
        </EmptyState>
      )}
      {done && failure && (
        <Notice tone="danger" icon="alert-circle" text={t('harmonizer.keyFailed')} />
      )}
      {done && key && (
        <>
          <ClipPlayer arrangement={arrangement} musicalKey={key} />
          <KeyCorrection clipId={id} musicalKey={key} tuningCents={arrangement.tuningCents} />
        </>
      )}
    </Screen>
  );
}

export function ClipScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: clip, error, refetch } = useClip(id);
  const signedIn = useHasSession();

  if (clip && !hasErrorCode(error, 'not-found')) {
    return (
      <ClipView clip={clip} notice={error && <ErrorNotice error={error} onRetry={refetch} />} />
    );
  }
  const pending = error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton rows={4} />;
  return (
    <Screen title={t('harmonizer.title')}>
      {signedIn ? (
        pending
      ) : (
        <SignInPrompt
          icon="lock-closed-outline"
          title={t('harmonizer.private')}
          message={t('harmonizer.signIn')}
        />
      )}
    </Screen>
  );
}
