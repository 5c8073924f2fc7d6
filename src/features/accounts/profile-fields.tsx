import {
  displayNameSchema,
  profileInstrumentSchema,
  type ProfileFields,
} from '@salterio/core/contracts/accounts';
import { MAX_DISPLAY_NAME_LENGTH } from '@salterio/core/rules/accounts';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { XStack, YStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';

export type ProfileForm = Pick<ProfileFields, 'displayName' | 'instrument'>;
type Props = { control: Control<ProfileForm> };

/** Shows the name that a group of choices already has for screen readers. */
export function ChoiceLabel({ children }: { children: string }) {
  return (
    <Text aria-hidden variant="link" tone="secondary" paddingHorizontal={4}>
      {children}
    </Text>
  );
}

export function NameField({ control }: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="displayName"
      rules={{
        validate: (name) =>
          displayNameSchema.safeParse(name).success || t('accounts.profile.nameMissing'),
      }}
      label={t('accounts.profile.name')}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
    />
  );
}

export function InstrumentField({ control }: Props) {
  const { t } = useTranslation();
  const rules = { required: t('accounts.profile.instrumentMissing') };
  const { field, fieldState } = useController({ control, name: 'instrument', rules });
  const label = t('accounts.profile.instrument');
  return (
    <YStack gap={2}>
      <ChoiceLabel>{label}</ChoiceLabel>
      <XStack role="group" aria-label={label} flexWrap="wrap" columnGap={8}>
        {profileInstrumentSchema.options.map((instrument) => (
          <Chip
            key={instrument}
            label={t(`accounts.instruments.${instrument}`)}
            selected={instrument === field.value}
            onPress={() => field.onChange(instrument)}
          />
        ))}
      </XStack>
      {fieldState.error && (
        <Text role="alert" variant="detail" tone="danger" paddingHorizontal={4}>
          {fieldState.error.message}
        </Text>
      )}
    </YStack>
  );
}
