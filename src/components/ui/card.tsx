import { YStack, type YStackProps } from '@tamagui/stacks';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

export function Card(props: YStackProps) {
  const colors = useColors();
  return (
    <YStack
      padding={14}
      gap={10}
      borderRadius={RADIUS.card}
      borderWidth={StyleSheet.hairlineWidth}
      borderColor={colors.hairline}
      backgroundColor={colors.card}
      {...props}
    />
  );
}
