import { hasProfile } from '@salterio/core/rules/accounts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { FORM_WIDTH } from '@/constants/metrics';
import { goBack } from '@/lib/navigation';
import { preferenceActions } from '@/lib/preferences';
import { sessionActions, useHasSession } from '@/lib/session';

import { newAttemptId, sendCode, type NewSession } from './accounts-api';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { ProfileSetupStep } from './profile-setup-step';

async function enter({ token, account }: NewSession) {
  await sessionActions.open(token, account);
  preferenceActions.change({ language: account.language });
}

export function SignInScreen() {
  const signedIn = useHasSession();
  const [attemptId] = useState(newAttemptId);
  const [email, setEmail] = useState(() => sessionActions.account()?.authSubject ?? '');
  const [sentAtMs, setSentAtMs] = useState<number | null>(null);
  // A new user's session waits here, so that the rest of the app never meets a nameless account.
  const [newcomer, setNewcomer] = useState<NewSession | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (signedIn) goBack();
    }, [signedIn]),
  );

  async function send(address: string) {
    await sendCode({ email: address, attemptId });
    setEmail(address);
    setSentAtMs(Date.now());
  }

  async function admit(session: NewSession) {
    if (hasProfile(session.account)) await enter(session);
    else setNewcomer(session);
  }

  return (
    <Screen kind="modal" title="" maxWidth={FORM_WIDTH}>
      {newcomer ? (
        <ProfileSetupStep token={newcomer.token} onDone={enter} />
      ) : sentAtMs === null ? (
        <EmailStep email={email} onSend={send} />
      ) : (
        <CodeStep
          attempt={{ email, attemptId }}
          sentAtMs={sentAtMs}
          onResend={() => send(email)}
          onChangeEmail={() => setSentAtMs(null)}
          onVerified={admit}
        />
      )}
    </Screen>
  );
}
