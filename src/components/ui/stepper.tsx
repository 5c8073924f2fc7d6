import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './button';
import { Text } from './text';

type Props = {
  /** What is being changed, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value as shown, when that is more than the number. */
  text?: string;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, step = 1, text, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <XStack alignItems="center" borderRadius={RADIUS.pill} backgroundColor={colors.inset}>
      <IconButton
        kind="plain"
        tone="text"
        icon="remove"
        label={t('common.decrease', { what: label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="row" tabular minWidth={32} flexGrow={1} textAlign="center">
        {text ?? value}
      </Text>
      <IconButton
        kind="plain"
        tone="text"
        icon="add"
        label={t('common.increase', { what: label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </XStack>
  );
}
