import { languageSchema } from '@salterio/core/contracts/common';
import { inviteCodeIn } from '@salterio/core/rules/invites';
import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import i18next from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { TextField } from '@/components/ui/text-field';
import { acceptInvite } from '@/features/invites/invites-api';
import { linkedInvite } from '@/features/invites/store';
import type { LocalMedia } from '@/features/media/local-media';
import { saveAvatar } from '@/features/people/people-api';
import { errorText } from '@/lib/i18n/error-text';
import { preferenceActions, useLanguage } from '@/lib/preferences';
import { useHasSession } from '@/lib/session';
import { toast } from '@/lib/toast';

import { setUpProfile, type NewSession } from './accounts-api';
import { BrandHeading } from './brand-heading';
import {
  ChoiceLabel,
  InstrumentField,
  NameField,
  PictureField,
  type ProfileForm,
} from './profile-fields';

type Props = { token: string; onDone: (session: NewSession) => Promise<void> };

/** The picture goes up once the user is in, so that a slow upload never holds up their account. */
function sendPicture(picture: LocalMedia) {
  const retry = { label: i18next.t('common.retry'), onPress: () => sendPicture(picture) };
  saveAvatar(picture).catch(() => toast.show(i18next.t('people.avatar.failed'), retry));
}

export function ProfileSetupStep({ token, onDone }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit } = useForm<ProfileForm>({ defaultValues: { displayName: '' } });
  const [inviteCode, setInviteCode] = useState(linkedInvite.code);
  const accepting = useMutation({ mutationFn: () => acceptInvite(inviteCode, token) });
  const saving = useMutation({
    async mutationFn({ picture, ...fields }: ProfileForm) {
      const session = await setUpProfile(token, { ...fields, language });
      linkedInvite.forget();
      await onDone(session);
      if (picture) sendPicture(picture);
    },
  });
  const submit = handleSubmit((form) => {
    const save = () => saving.mutate(form);
    // The code goes first: once the profile is saved, this form is gone and a typo would be too.
    if (inviteCode.trim()) accepting.mutate(undefined, { onSuccess: save });
    else save();
  });
  useLeaveGuard(!useHasSession(), {
    title: t('accounts.setup.leaveTitle'),
    message: t('accounts.setup.leaveMessage'),
    confirmLabel: t('accounts.setup.leave'),
  });

  return (
    <>
      <BrandHeading title={t('accounts.setup.title')} hint={t('accounts.setup.hint')} />
      <PictureField control={control} />
      <NameField control={control} />
      <YStack gap={6}>
        <ChoiceLabel>{t('accounts.profile.language')}</ChoiceLabel>
        <Segments
          label={t('accounts.profile.language')}
          options={languageSchema.options.map((value) => ({
            value,
            label: t(`common.languages.${value}`),
          }))}
          value={language}
          onChange={(chosen) => preferenceActions.change({ language: chosen })}
        />
      </YStack>
      <InstrumentField control={control} />
      <TextField
        label={t('invites.field')}
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={accepting.isPending}
        value={inviteCode}
        error={accepting.error ? errorText(accepting.error) : undefined}
        onChangeText={(typed) => {
          accepting.reset();
          setInviteCode(inviteCodeIn(typed));
        }}
      />
      {saving.error && <Notice tone="danger" icon="alert-circle" text={errorText(saving.error)} />}
      <Button
        large
        label={t('accounts.setup.submit')}
        busy={accepting.isPending || saving.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
