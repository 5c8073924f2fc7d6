import { languageSchema } from '@salterio/core/contracts/common';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { useLeaveGuard } from '@/components/ui/leave-guard';
import { Notice } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { errorText } from '@/lib/i18n/error-text';
import { preferenceActions, useLanguage } from '@/lib/preferences';
import { useHasSession } from '@/lib/session';

import { setUpProfile, type NewSession } from './accounts-api';
import { BrandHeading } from './brand-heading';
import { ChoiceLabel, InstrumentField, NameField, type ProfileForm } from './profile-fields';

type Props = { token: string; onDone: (session: NewSession) => Promise<void> };

export function ProfileSetupStep({ token, onDone }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit } = useForm<ProfileForm>({ defaultValues: { displayName: '' } });
  const saving = useMutation({
    mutationFn: async (form: ProfileForm) =>
      onDone(await setUpProfile(token, { ...form, language })),
  });
  const submit = handleSubmit((form) => saving.mutate(form));
  useLeaveGuard(!useHasSession(), {
    title: t('accounts.setup.leaveTitle'),
    message: t('accounts.setup.leaveMessage'),
    confirmLabel: t('accounts.setup.leave'),
  });

  return (
    <>
      <BrandHeading title={t('accounts.setup.title')} hint={t('accounts.setup.hint')} />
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
      {saving.error && <Notice tone="danger" icon="alert-circle" text={errorText(saving.error)} />}
      <Button
        large
        label={t('accounts.setup.submit')}
        busy={saving.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
