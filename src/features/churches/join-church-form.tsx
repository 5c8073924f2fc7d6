import { joinCodeSchema } from '@salterio/core/contracts/churches';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { requireAccount } from '@/features/accounts/gate';
import { codeRefusalText } from '@/features/accounts/refusal-text';
import { toast } from '@/lib/toast';

import { joinChurch } from './churches-api';

export function JoinChurchForm() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const joining = useMutation({
    mutationFn: joinChurch,
    onSuccess: ({ church }) => toast.show(t('churches.joined', { name: church?.name })),
  });
  const submit = handleSubmit(async ({ code }) => {
    if (await requireAccount()) joining.mutate(code);
  });

  return (
    <>
      <FormField
        control={control}
        name="code"
        rules={{
          validate: (code) => joinCodeSchema.safeParse(code).success || t('churches.codeMissing'),
        }}
        label={t('churches.code')}
        error={codeRefusalText(joining.error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button large label={t('churches.join')} busy={joining.isPending} onPress={() => submit()} />
    </>
  );
}
