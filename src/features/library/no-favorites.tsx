import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { EmptyState } from '@/components/ui/states';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useAccount } from '@/lib/session';

export function NoFavorites(heading: { icon: IconName; title: string }) {
  const { t } = useTranslation();
  const hint = t('library.favorites.noneHint');
  const browse = { label: t('library.favorites.browse'), onPress: () => router.dismissTo('/') };
  return useAccount() ? (
    <EmptyState {...heading} hint={hint} action={browse} />
  ) : (
    <SignInPrompt {...heading} message={hint} />
  );
}
