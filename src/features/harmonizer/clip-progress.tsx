import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-progress';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

/** The share of the work that the server says it has done. */
export function ClipProgress({ share }: { share: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const percent = Math.round(share * 100);
  const label = t(share > 0 ? 'harmonizer.working' : 'harmonizer.waiting');
  return (
    <YStack flex={1} alignItems="center" justifyContent="center" gap={8} paddingBottom={60}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        alignItems="center"
        justifyContent="center"
        marginBottom={16}>
        <Circle
          progress={share}
          size={168}
          thickness={12}
          borderWidth={0}
          strokeCap="round"
          fill="transparent"
          color={colors.accent}
          unfilledColor={colors.inset}
        />
        <Text variant="largeTitle" tabular position="absolute" allowFontScaling={false}>
          {percent}%
        </Text>
      </View>
      <Text variant="section" textAlign="center">
        {label}
      </Text>
      <Text tone="secondary" textAlign="center" maxWidth={300}>
        {t('harmonizer.workingHint')}
      </Text>
    </YStack>
  );
}
