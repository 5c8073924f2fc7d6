import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Pulsing } from './motion';

/** Row-shaped blocks that stand in for a list while it loads. */
export function Skeleton({ rows = 6 }: { rows?: number }) {
  const { t } = useTranslation();
  const { inset } = useColors();
  return (
    <Pulsing accessible role="progressbar" aria-label={t('common.loading')}>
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
    </Pulsing>
  );
}
