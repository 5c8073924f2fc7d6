import { BAND_HERTZ } from '@salterio/core/eq/bands';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

import { useBandText } from './use-band-text';

type Props = {
  /** What a screen reader says. */ label: string;
  children: (band: number) => ReactNode;
};

/** A chart of ten columns, each over its frequency. */
export function BandColumns({ label, children }: Props) {
  const text = useBandText();
  return (
    <XStack accessible role="img" aria-label={label} marginHorizontal={-6}>
      {BAND_HERTZ.map((hertz, band) => (
        <YStack key={hertz} width="10%" alignItems="center" gap={6}>
          {children(band)}
          <Text variant="caption" fontSize={11} tone="secondary" allowFontScaling={false}>
            {text.short(band)}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}
