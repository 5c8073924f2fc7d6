import { signInCodeSchema } from '@salterio/core/contracts/accounts';
import {
  RESEND_WAIT_SECONDS,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_MINUTES,
} from '@salterio/core/rules/accounts';
import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useSecondsLeft } from '@/hooks/use-seconds-left';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { verifyCode, type Attempt, type NewSession } from './accounts-api';
import { BrandHeading } from './brand-heading';
import { codeRefusalText } from './refusal-text';

const isComplete = (code: string) => signInCodeSchema.safeParse(code).success;

type Props = {
  attempt: Attempt;
  sentAtMs: number;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
  onVerified: (session: NewSession) => Promise<void>;
};

export function CodeStep({ attempt, sentAtMs, onResend, onChangeEmail, onVerified }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useSecondsLeft(sentAtMs, RESEND_WAIT_SECONDS);
  const verifying = useMutation({
    mutationFn: async (typed: string) => onVerified(await verifyCode(attempt, typed)),
    onError: haptics.failure,
  });
  const resending = useMutation({
    mutationFn: onResend,
    onMutate: () => verifying.reset(),
    onSuccess() {
      setCode('');
      toast.show(t('accounts.code.resent'));
    },
  });

  function verify(typed: string) {
    if (!isComplete(typed) || verifying.isPending) return;
    resending.reset();
    verifying.mutate(typed);
  }

  function type(text: string) {
    // A pasted code may bring spaces or words with it.
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_DIGITS);
    setCode(digits);
    if (digits !== code) verify(digits);
  }

  return (
    <>
      <BrandHeading
        title={t('accounts.code.title')}
        hint={t('accounts.code.hint', { digits: SIGN_IN_CODE_DIGITS, email: attempt.email })}
      />
      <TextField
        label={t('accounts.code.label')}
        hint={t('accounts.code.help', { minutes: SIGN_IN_CODE_MINUTES })}
        error={codeRefusalText(verifying.error ?? resending.error)}
        value={code}
        placeholder={'•'.repeat(SIGN_IN_CODE_DIGITS)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
        onChangeText={type}
        onSubmitEditing={() => verify(code)}
      />
      <Button
        large
        label={t('accounts.code.submit')}
        disabled={!isComplete(code)}
        busy={verifying.isPending}
        onPress={() => verify(code)}
      />
      <XStack flexWrap="wrap" justifyContent="center">
        <Button
          kind="plain"
          label={seconds > 0 ? t('accounts.code.resendIn', { seconds }) : t('accounts.code.resend')}
          disabled={seconds > 0}
          busy={resending.isPending}
          onPress={() => resending.mutate()}
        />
        <Button kind="plain" label={t('accounts.code.changeEmail')} onPress={onChangeEmail} />
      </XStack>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 26,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
});
