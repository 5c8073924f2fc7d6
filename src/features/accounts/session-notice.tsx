import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAccount, useHasSession } from '@/lib/session';

import { requireAccount } from './gate';

/** Shows `text` and the way back in, while the device has an account whose session has ended. */
export function SessionNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  const account = useAccount();
  const hasSession = useHasSession();
  if (!account || hasSession) return null;
  const action = { label: t('accounts.signInAgain'), onPress: () => void requireAccount() };
  return <Notice tone="paid" icon="lock-closed" text={text} action={action} />;
}
