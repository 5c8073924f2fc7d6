import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useSyncReady } from '@/features/sync/collection';
import { useAccount } from '@/lib/session';

export function SermonsSignIn() {
  const { t } = useTranslation();
  return (
    <SignInPrompt
      icon="document-text-outline"
      title={t('sermons.signIn')}
      message={t('sermons.pitch')}
    />
  );
}

/** In place of an outline that is still loading, needs a sign-in or was deleted. */
export function MissingOutline() {
  const { t } = useTranslation();
  const account = useAccount();
  const ready = useSyncReady();
  return (
    <Screen title={t('sermons.outline')}>
      {!account && <SermonsSignIn />}
      {!ready && <Skeleton />}
      {account && ready && (
        <EmptyState
          icon="document-outline"
          title={t('sermons.gone')}
          action={{ label: t('sermons.seeAll'), onPress: () => router.dismissTo('/sermons') }}
        />
      )}
    </Screen>
  );
}
