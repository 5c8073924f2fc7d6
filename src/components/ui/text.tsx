import { Text as TamaguiText, type TextProps } from '@tamagui/core';
import { Children } from 'react';

import type { Tone } from '@/constants/colors';
import { TYPE, type TypeVariant } from '@/constants/type';
import { useColors } from '@/hooks/use-colors';

import { Spoken } from './spoken';

type Props = TextProps & {
  variant?: TypeVariant;
  tone?: Tone;
  /** Digits of one width, for counters. */
  tabular?: boolean;
};

export function Text({ variant = 'body', tone = 'text', tabular, ...props }: Props) {
  const colors = useColors();
  const { fontSize, children } = props;
  const alert = props.role === 'alert';
  const text = (
    <TamaguiText
      fontFamily="$body"
      textAlign="left"
      color={colors[tone]}
      {...(props.role === 'heading' && { 'aria-level': 2 })}
      {...TYPE[variant]}
      {...(typeof fontSize === 'number' && { lineHeight: Math.round(fontSize * 1.25) })}
      {...(tabular && { fontVariant: ['tabular-nums'] })}
      {...props}
    />
  );
  if (!alert && !props['aria-live']) return text;
  return (
    <>
      {text}
      <Spoken text={Children.toArray(children).join('')} alert={alert} />
    </>
  );
}
