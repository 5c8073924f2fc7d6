import type { Setlist } from '@salterio/core/contracts/setlists';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { EmptyState } from '@/components/ui/states';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useSyncReady } from '@/features/sync/collection';
import { useAccount } from '@/lib/session';

import { useSetlist } from './collections';

/** Gives its children the route's setlist, and stands in for them while there is none. */
export function WithSetlist({ children }: { children: (setlist: Setlist) => ReactNode }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const setlist = useSetlist(id);
  const account = useAccount();
  const ready = useSyncReady();
  if (setlist) return children(setlist);

  const missing = account ? (
    <EmptyState
      icon="list-outline"
      title={t('setlists.gone')}
      hint={t('setlists.goneHint')}
      action={{ label: t('setlists.seeMine'), onPress: () => router.dismissTo('/stage') }}
    />
  ) : (
    <SignInPrompt icon="radio" title={t('setlists.signIn')} message={t('setlists.signInHint')} />
  );
  return <Screen title="">{ready ? missing : <Skeleton />}</Screen>;
}
