import { stageEvents } from '@salterio/core/contracts/stage';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { EmptyState, ErrorState } from '@/components/ui/states';
import { FORM_WIDTH } from '@/constants/metrics';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { syncActions } from '@/features/sync/schedule';
import { useColors } from '@/hooks/use-colors';
import { ApiError, hasErrorCode } from '@/lib/api-error';
import { useIsOffline } from '@/lib/connection';
import { codeText } from '@/lib/i18n/error-text';
import { useHasSession } from '@/lib/session';
import { holdSocket, sendSocketEvent, useSocketConnected } from '@/lib/socket';

import { useSetlist } from './collections';
import { stageRoute } from './routes';

const REFUSALS = [
  { code: 'invitation-expired', icon: 'time-outline' },
  { code: 'invitation-unknown', icon: 'close-circle-outline' },
  { code: 'band-full', icon: 'people-outline' },
] as const;

const mayPass = (error: unknown) =>
  error instanceof ApiError && (error.status === 0 || error.status >= 500);

function Joining({ token }: { token: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const offline = useIsOffline();
  useEffect(() => holdSocket(), []);
  const { data, error, refetch } = useQuery({
    queryKey: ['setlists', 'join', token],
    async queryFn() {
      const { setlistId } = await sendSocketEvent(stageEvents.join, { token });
      await syncActions.syncNow();
      return setlistId;
    },
    enabled: useSocketConnected(),
    retry: (_, failure) => mayPass(failure),
    gcTime: 0,
  });
  const setlist = useSetlist(data ?? '');

  const refusal = REFUSALS.find(({ code }) => hasErrorCode(error, code));
  if (refusal) {
    return (
      <EmptyState
        icon={refusal.icon}
        title={t(`setlists.join.${refusal.code}`)}
        hint={codeText(refusal.code)}
        action={{ label: t('setlists.join.again'), onPress: () => router.replace('/scan') }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return offline && !setlist ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.offline')}
      hint={t('setlists.join.waiting')}
    />
  ) : (
    <EmptyState icon="radio" title={t('setlists.join.joining')}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      {setlist && <Redirect href={stageRoute(setlist.id)} />}
    </EmptyState>
  );
}

export function JoinScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token: string }>();
  return (
    <Screen kind="modal" title="" maxWidth={FORM_WIDTH}>
      {useHasSession() ? (
        <Joining token={token} />
      ) : (
        <SignInPrompt
          icon="radio"
          title={t('setlists.join.signIn')}
          message={t('setlists.join.signInHint')}
        />
      )}
    </Screen>
  );
}
