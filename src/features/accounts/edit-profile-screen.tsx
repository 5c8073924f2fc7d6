import { profileInstrumentSchema, type Account } from '@salterio/core/contracts/accounts';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { saveAvatar } from '@/features/people/people-api';
import { refresh } from '@/features/wall/cache';
import { errorText } from '@/lib/i18n/error-text';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

import { AccountScreen } from './account-screen';
import { saveProfile } from './accounts-api';
import { InstrumentField, NameField, PictureField, type ProfileForm } from './profile-fields';

async function save({ picture, ...fields }: ProfileForm) {
  await saveProfile(fields);
  if (picture !== undefined) await saveAvatar(picture);
  void refresh('people', 'posts', 'stories');
}

function ProfileEditor({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<ProfileForm>({
    defaultValues: {
      displayName: account.displayName,
      instrument: profileInstrumentSchema.catch('other').parse(account.instrument),
    },
  });
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: save,
    onSuccess: () => toast.show(t('accounts.profile.saved')),
  });
  const submit = handleSubmit((form) => mutate(form));

  useLeaveGuard(formState.isDirty && !isSuccess, {
    title: t('accounts.profile.discardTitle'),
    message: t('accounts.profile.discardMessage'),
    confirmLabel: t('accounts.profile.discard'),
  });
  // Leaving waits for the render that lowers the guard.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  return (
    <>
      <PictureField control={control} avatarUrl={account.avatarUrl} />
      <NameField control={control} />
      <InstrumentField control={control} />
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
      <Button large label={t('common.save')} busy={isPending} onPress={() => submit()} />
    </>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('accounts.profile.title')}>
      {(account) => <ProfileEditor account={account} />}
    </AccountScreen>
  );
}
