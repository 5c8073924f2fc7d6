import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const PULSE_MS = 800;

/** Row-shaped blocks that stand in for a list while it loads. */
export function Skeleton({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation();
  const { inset } = useColors();
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}>
      {Array.from({ length: rows }, (_, row) => (
        <XStack key={row} alignItems="center" gap={12} paddingVertical={8}>
          <View width={48} height={48} borderRadius={RADIUS.small} backgroundColor={inset} />
          <YStack flex={1} gap={8}>
            <View
              width={row % 2 ? '55%' : '70%'}
              height={14}
              borderRadius={7}
              backgroundColor={inset}
            />
            <View width="38%" height={10} borderRadius={5} backgroundColor={inset} />
          </YStack>
        </XStack>
      ))}
    </Animated.View>
  );
}
