import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { FORM_WIDTH } from '@/constants/metrics';
import { BrandHeading } from '@/features/accounts/brand-heading';
import { requireAccount } from '@/features/accounts/gate';
import { errorText } from '@/lib/i18n/error-text';
import { sessionActions, useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { acceptInvite } from './invites-api';
import { linkedInvite } from './store';

const enterCommunity = () => router.dismissTo('/community');

export function InviteLinkScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const signedIn = useHasSession();
  const accepting = useMutation({
    mutationFn: () => acceptInvite(code),
    onSuccess({ inviter }) {
      toast.show(t('invites.link.accepted', { name: inviter.displayName }));
      enterCommunity();
    },
  });

  useEffect(() => {
    if (!sessionActions.token()) linkedInvite.keep(code);
  }, [code]);

  async function signUp() {
    if (!(await requireAccount())) return;
    // Profile setup uses the code up. Someone who had an account already stays, to accept here.
    if (!linkedInvite.code()) enterCommunity();
    linkedInvite.forget();
  }

  return (
    <Screen kind="modal" title="" maxWidth={FORM_WIDTH}>
      <BrandHeading title={t('invites.link.title')} hint={t('invites.link.hint')} />
      {accepting.error && (
        <Notice tone="danger" icon="alert-circle" text={errorText(accepting.error)} />
      )}
      {signedIn ? (
        <Button
          large
          label={t('invites.link.accept')}
          busy={accepting.isPending}
          onPress={() => accepting.mutate()}
        />
      ) : (
        <Button large label={t('invites.link.signUp')} onPress={signUp} />
      )}
    </Screen>
  );
}
