import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState, ErrorNotice, QueryView } from '@/components/ui/states';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { Remote } from './remote';
import { castActions } from './store';
import { useCast } from './use-cast';
import { useCastRequest } from './use-cast-request';

function Invitation() {
  const { t } = useTranslation();
  const start = useMutation({ mutationFn: castActions.start, onError: toast.error });
  return (
    <EmptyState icon="tv-outline" title={t('cast.pitch')} hint={t('cast.pitchHint')}>
      <Button
        large
        label={t('cast.start')}
        busy={start.isPending}
        style={{ marginTop: 10 }}
        onPress={() => start.mutate()}
      />
    </EmptyState>
  );
}

function SignedInCast() {
  const { t } = useTranslation();
  const { query, session } = useCast();
  const request = useCastRequest();
  const failedRequest = request.error && (
    <ErrorNotice error={request.error} onRetry={request.retry} />
  );

  if (session) {
    const failedRefresh = query.error && (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    );
    return (
      <Remote
        session={session}
        sessions={query.data ?? []}
        problem={failedRequest ?? failedRefresh}
      />
    );
  }
  return (
    <Screen title={t('cast.title')}>
      <QueryView query={query}>
        {() => failedRequest ?? (request.isPending ? <Skeleton /> : <Invitation />)}
      </QueryView>
    </Screen>
  );
}

export function CastScreen() {
  const { t } = useTranslation();
  if (useHasSession()) return <SignedInCast />;
  return (
    <Screen title={t('cast.title')}>
      <SignInPrompt icon="tv-outline" title={t('cast.pitch')} message={t('cast.pitchHint')} />
    </Screen>
  );
}
