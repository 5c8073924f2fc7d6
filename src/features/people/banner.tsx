import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { hueOf } from '@/components/ui/cover';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

export const BANNER_PICTURE = 80;
const RIPPLE_RADII = [35, 65, 95, 125];

type Figure = { label: string; value: number; onPress?: () => void };

function Statistic({ label, value, onPress }: Figure) {
  const content = (
    <>
      <Text variant="section" tabular>
        {value}
      </Text>
      <Text variant="detail" tone="secondary" textAlign="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Tap style={STATISTIC} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    <View {...STATISTIC}>{content}</View>
  );
}

type Props = {
  name: string;
  picture: ReactNode;
  action: ReactNode;
  figures: Figure[];
  children: ReactNode;
};

/** The head of a person's or a church's page. */
export function Banner({ name, picture, action, figures, children }: Props) {
  const colors = useColors();
  return (
    <Card padding={0} gap={0} overflow="hidden">
      <LinearGradient
        colors={GRADIENTS[hueOf(name)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.band}>
        <Svg width="100%" height="100%">
          {RIPPLE_RADII.map((radius) => (
            <Circle key={radius} cx="88%" cy={16} r={radius} fill="#FFFFFF" fillOpacity={0.08} />
          ))}
        </Svg>
      </LinearGradient>
      <YStack padding={14} paddingTop={0} gap={8}>
        <XStack marginTop={-32} gap={8} alignItems="flex-end" justifyContent="space-between">
          <View
            position="relative"
            padding={3}
            borderRadius={RADIUS.pill}
            backgroundColor={colors.card}>
            {picture}
          </View>
          <View flexShrink={1}>{action}</View>
        </XStack>
        <Text role="heading" variant="section">
          {name}
        </Text>
        {children}
      </YStack>
      <XStack borderTopWidth={StyleSheet.hairlineWidth} borderColor={colors.hairline}>
        {figures.map((figure) => (
          <Statistic key={figure.label} {...figure} />
        ))}
      </XStack>
    </Card>
  );
}

const STATISTIC = { flexGrow: 1, flexBasis: 0, alignItems: 'center', paddingVertical: 10 } as const;

const styles = StyleSheet.create({ band: { height: 84 } });
