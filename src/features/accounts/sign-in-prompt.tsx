import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { EmptyState } from '@/components/ui/states';

import { requireAccount } from './gate';

type Props = { icon: IconName; title: string; message: string };

/** Stands in for content that needs an account. */
export function SignInPrompt({ icon, title, message }: Props) {
  const { t } = useTranslation();
  const action = { label: t('accounts.signIn'), onPress: () => void requireAccount() };
  return <EmptyState icon={icon} title={title} hint={message} action={action} />;
}
