import type { Account } from '@salterio/core/contracts/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { FORM_WIDTH } from '@/constants/metrics';
import { useAccount, useHasSession } from '@/lib/session';

import { SignInPrompt } from './sign-in-prompt';

type Props = { title: string; children: (account: Account) => ReactNode };

/** A screen about the signed-in account, which asks for a sign-in while there is none. */
export function AccountScreen({ title, children }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const hasSession = useHasSession();
  return (
    <Screen title={title} maxWidth={FORM_WIDTH}>
      {account && hasSession ? (
        children(account)
      ) : (
        <SignInPrompt
          icon="person-outline"
          title={t('accounts.email.title')}
          message={t('common.errors.sign-in-required')}
        />
      )}
    </Screen>
  );
}
