import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

/** Names a chart's grey bars and its coloured ones. */
export function Legend(labels: { tertiary: string; accent: string }) {
  const colors = useColors();
  return (
    <XStack aria-hidden justifyContent="center" flexWrap="wrap" columnGap={16}>
      {(['tertiary', 'accent'] as const).map((tone) => (
        <XStack key={tone} alignItems="center" gap={6}>
          <View width={10} height={10} borderRadius={3} backgroundColor={colors[tone]} />
          <Text variant="detail" tone="secondary">
            {labels[tone]}
          </Text>
        </XStack>
      ))}
    </XStack>
  );
}
