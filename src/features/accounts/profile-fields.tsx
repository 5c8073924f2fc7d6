import {
  displayNameSchema,
  profileInstrumentSchema,
  type ProfileFields,
} from '@salterio/core/contracts/accounts';
import { MAX_DISPLAY_NAME_LENGTH } from '@salterio/core/rules/accounts';
import { XStack, YStack } from '@tamagui/stacks';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Avatar, Cover } from '@/components/ui/cover';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { previewUri } from '@/features/media/kept-files';
import { discardLocalMedia, pickMedia, type LocalMedia } from '@/features/media/pick-media';
import { mediaSource } from '@/lib/media-source';

export type ProfileForm = Pick<ProfileFields, 'displayName' | 'instrument'> & {
  /** A new picture, null to remove the present one, or undefined to leave it. */
  picture?: LocalMedia | null;
};
type Props = { control: Control<ProfileForm> };

/** Shows the name that a group of choices already has for screen readers. */
export function ChoiceLabel({ children }: { children: string }) {
  return (
    <Text aria-hidden variant="link" tone="secondary" paddingHorizontal={4}>
      {children}
    </Text>
  );
}

export function PictureField({ control, avatarUrl }: Props & { avatarUrl?: string | null }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'displayName' });
  const { value, onChange } = useController({ control, name: 'picture' }).field;
  const shown = value === undefined ? mediaSource(avatarUrl) : value && { uri: previewUri(value) };

  function change(picture: LocalMedia | null) {
    if (value) void discardLocalMedia(value);
    onChange(picture);
  }

  return (
    <XStack alignItems="center" gap={10}>
      {shown || name.trim() ? (
        <Avatar name={name} picture={shown} size={64} />
      ) : (
        <Cover hue="dusk" icon="person" size={64} radius={32} />
      )}
      <Button
        kind="soft"
        icon="camera-outline"
        label={t(shown ? 'people.avatar.change' : 'people.avatar.add')}
        style={{ flexShrink: 1 }}
        onPress={() => pickMedia({ square: true }).then((picked) => picked && change(picked))}
      />
      {shown && (
        <IconButton
          icon="trash-outline"
          label={t('people.avatar.remove')}
          onPress={() => change(null)}
        />
      )}
    </XStack>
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
