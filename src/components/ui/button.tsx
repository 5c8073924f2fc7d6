import { View } from '@tamagui/core';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { atOpacity, type Colors, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

type Kind = 'primary' | 'soft' | 'neutral' | 'plain' | 'danger';

function lookOf(kind: Kind, colors: Colors): { fill: string; tone: Tone } {
  return (
    {
      primary: { fill: colors.accent, tone: 'onAccent' },
      soft: { fill: colors.accentSoft, tone: 'accent' },
      neutral: { fill: colors.inset, tone: 'text' },
      plain: { fill: 'transparent', tone: 'accent' },
      danger: { fill: atOpacity(colors.danger, 0.12), tone: 'danger' },
    } as const
  )[kind];
}

type ButtonProps = Omit<TapProps, 'children'> & {
  label: string;
  icon?: IconName;
  kind?: Kind;
  large?: boolean;
  /** For one that shares its line with text, to which it leaves more room. */
  compact?: boolean;
  busy?: boolean;
};

export function Button({
  label,
  icon,
  kind = 'primary',
  large,
  compact,
  busy,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { fill, tone } = lookOf(kind, colors);
  return (
    <Tap
      aria-busy={busy}
      {...props}
      disabled={props.disabled || busy}
      style={[
        styles.button,
        large && styles.large,
        compact && styles.compact,
        { backgroundColor: fill },
        props.style,
      ]}>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant="button"
        tone={tone}
        flexShrink={1}
        textAlign="center"
        maxFontSizeMultiplier={compact ? 1.2 : undefined}>
        {label}
      </Text>
    </Tap>
  );
}

type IconButtonProps = Omit<TapProps, 'children'> & {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  kind?: Kind | 'card';
  tone?: Tone;
  size?: number;
};

export function IconButton({
  label,
  icon,
  kind = 'card',
  tone,
  size = 38,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const look =
    kind === 'card' ? ({ fill: colors.card, tone: 'text' } as const) : lookOf(kind, colors);
  return (
    <Tap feel="icon" aria-label={label} {...props} style={[styles.centred, props.style]}>
      <View
        width={size}
        height={size}
        borderRadius={RADIUS.pill}
        borderWidth={kind === 'card' ? StyleSheet.hairlineWidth : 0}
        borderColor={colors.hairline}
        backgroundColor={look.fill}
        alignItems="center"
        justifyContent="center">
        <Icon name={icon} size={Math.round(size * 0.52)} tone={tone ?? look.tone} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  large: { minHeight: 52 },
  compact: { paddingHorizontal: 12 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
