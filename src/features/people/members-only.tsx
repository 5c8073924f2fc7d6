import type { Account } from '@salterio/core/contracts/accounts';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { SignInPrompt } from '@/features/accounts/sign-in-prompt';
import { useAccount, useHasSession } from '@/lib/session';

export type Member = { account: Account };

export function VisitorPrompt() {
  const { t } = useTranslation();
  return (
    <SignInPrompt icon="people-outline" title={t('people.join')} message={t('people.joinHint')} />
  );
}

function VisitorScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.community')}>
      <VisitorPrompt />
    </Screen>
  );
}

/** A screen of the community, which shows and fetches nothing without a session. */
export function membersOnly(Inside: ComponentType<Member>, Outside: ComponentType = VisitorScreen) {
  return function MembersOnly() {
    const account = useAccount();
    return useHasSession() && account ? <Inside account={account} /> : <Outside />;
  };
}
