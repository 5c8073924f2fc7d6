import { clamp } from '@salterio/core/clamp';
import { View } from '@tamagui/core';

import type { Tone } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

type Props = { label: string; /** From 0 to 1. */ share: number; tone?: Tone };

export function ProgressBar({ label, share, tone = 'accent' }: Props) {
  const colors = useColors();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      borderRadius={3}
      backgroundColor={colors.inset}>
      <View width={`${percent}%`} height={6} borderRadius={3} backgroundColor={colors[tone]} />
    </View>
  );
}
