import { emailSchema } from '@salterio/core/contracts/accounts';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';

import { BrandHeading } from './brand-heading';
import { codeRefusalText } from './refusal-text';

type Props = { email: string; onSend: (email: string) => Promise<void> };

export function EmailStep({ email, onSend }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email } });
  const sending = useMutation({ mutationFn: onSend });
  const submit = handleSubmit((values) => {
    if (!sending.isPending) sending.mutate(emailSchema.parse(values.email));
  });

  return (
    <>
      <BrandHeading title={t('accounts.email.title')} hint={t('accounts.email.hint')} />
      <FormField
        control={control}
        name="email"
        rules={{
          validate: (typed) => emailSchema.safeParse(typed).success || t('accounts.email.invalid'),
        }}
        label={t('accounts.email.label')}
        placeholder={t('accounts.email.placeholder')}
        error={codeRefusalText(sending.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        large
        label={t('accounts.email.send')}
        busy={sending.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
