import { XStack, YStack } from '@tamagui/stacks';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TARGET, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

function useInput({ onFocus, onBlur, ...props }: InputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const input: InputProps = {
    placeholderTextColor: colors.tertiary,
    keyboardAppearance: colors.scheme,
    ...props,
    style: [styles.input, { color: colors.text }, props.style],
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  const frame = {
    borderWidth: 1,
    borderColor: focused ? colors.accent : colors.hairline,
    backgroundColor: colors.card,
  };
  return { input, frame };
}

export type TextFieldProps = InputProps & {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
};

export function TextField({ label, hideLabel, hint, error, ...props }: TextFieldProps) {
  const colors = useColors();
  const { input, frame } = useInput(props);
  return (
    <YStack gap={6}>
      {!hideLabel && (
        <Text aria-hidden variant="link" tone="secondary" paddingHorizontal={4}>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        {...input}
        style={[
          styles.field,
          props.multiline && styles.multiline,
          frame,
          !!error && { borderColor: colors.danger },
          input.style,
        ]}
      />
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="detail"
          tone={error ? 'danger' : 'tertiary'}
          paddingHorizontal={4}>
          {error || hint}
        </Text>
      ) : null}
    </YStack>
  );
}

type SearchFieldProps = InputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const { input, frame } = useInput(props);
  return (
    <XStack alignItems="center" paddingLeft={14} borderRadius={RADIUS.pill} {...frame}>
      <Icon name="search" size={18} tone="tertiary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        style={[styles.search, input.style]}
      />
      {props.value !== '' && (
        <IconButton
          kind="plain"
          tone="tertiary"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </XStack>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus.
  input: { fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  field: { minHeight: 52, paddingHorizontal: 14, borderRadius: RADIUS.field },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
  search: { flex: 1, minWidth: 0, minHeight: MIN_TARGET, paddingHorizontal: 8 },
});
