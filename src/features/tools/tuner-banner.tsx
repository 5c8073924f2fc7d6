import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { atOpacity } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useInstrument } from '@/features/tuner/store';
import { topArc } from '@/features/tuner/visuals/visual';
import { useColors } from '@/hooks/use-colors';

/** The way to the tuner, showing what it is set to. */
export function TunerBanner() {
  const { t } = useTranslation();
  const { accent, onAccent } = useColors();
  const { instrument, tuning, tunings } = useInstrument();
  return (
    <Tap feel="row" onPress={() => router.push('/tuner')}>
      <LinearGradient
        colors={[atOpacity(onAccent, 0.1), atOpacity(onAccent, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.banner, { backgroundColor: accent }]}>
        <YStack flex={1} gap={2}>
          <Text variant="title" tone="onAccent" maxFontSizeMultiplier={1.2}>
            {t('tuner.title')}
          </Text>
          <Text variant="link" tone="onAccent">
            {t(`tuner.instruments.${instrument}`)}
            {tunings.length > 1 && ` · ${t(`tuner.tunings.${tuning.name}`)}`}
          </Text>
        </YStack>
        <View aria-hidden>
          <Svg width={116} height={76} viewBox="-58 -68 116 76">
            <Path
              d={topArc(58, 60)}
              fill="none"
              stroke={onAccent}
              strokeOpacity={0.7}
              strokeWidth={12}
              strokeDasharray={[2, 7.95]}
            />
            <Line
              x1={0}
              y1={0}
              x2={0}
              y2={-65}
              stroke={onAccent}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Circle r={7} fill={onAccent} />
          </Svg>
        </View>
      </LinearGradient>
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 136,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
});
