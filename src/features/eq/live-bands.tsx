import { clamp } from '@salterio/core/clamp';
import type { BandLevels } from '@salterio/core/eq/bands';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

import { BandColumns } from './band-columns';

const HEIGHT = 170;
const [FLOOR_DECIBELS, TOP_DECIBELS] = [-100, -15];
const GLIDE_MS = 170;

function Bar({ decibels, color }: { decibels?: number | null; color: string }) {
  const share = ((decibels ?? FLOOR_DECIBELS) - FLOOR_DECIBELS) / (TOP_DECIBELS - FLOOR_DECIBELS);
  const sunk = HEIGHT * (1 - clamp(share, 0, 1));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(sunk, { duration: GLIDE_MS }) }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: color }, rise]} />;
}

type Props = { levels?: BandLevels; /** Drawn in grey, in front. */ quiet?: BandLevels };

/** What the microphone hears now, as an analyser's bars. */
export function LiveBands({ levels, quiet }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <BandColumns label={t('eq.liveChart')}>
      {(band) => (
        <View style={[styles.track, { backgroundColor: colors.inset }]}>
          <Bar decibels={levels?.[band]} color={colors.accent} />
          <Bar decibels={quiet?.[band]} color={colors.tertiary} />
        </View>
      )}
    </BandColumns>
  );
}

const styles = StyleSheet.create({
  track: { width: '62%', height: HEIGHT, borderRadius: 7, overflow: 'hidden' },
});
