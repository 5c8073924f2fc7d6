import { View } from '@tamagui/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { FLOATING_SHADOW } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const SIZE = 136;
const SWELL_MS = 120;

function Halo({ scale }: { scale: number }) {
  const { accentSoft } = useColors();
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: SWELL_MS }) }],
  }));
  return <Animated.View style={[styles.disc, { backgroundColor: accentSoft }, swell]} />;
}

type Props = { recording: boolean; /** From 0 to 1. */ level: number; onPress: () => void };

/** The round microphone, whose halos swell with the voice. */
export function RecordButton({ recording, level, onPress }: Props) {
  const { t } = useTranslation();
  const { accent } = useColors();
  return (
    <View width={SIZE * 1.5} height={SIZE * 1.5} alignItems="center" justifyContent="center">
      <Halo scale={1.32 + 0.24 * level} />
      <Halo scale={1.16 + 0.16 * level} />
      <Tap
        aria-label={t(recording ? 'harmonizer.stop' : 'harmonizer.record')}
        style={[styles.disc, { backgroundColor: accent, boxShadow: FLOATING_SHADOW }]}
        onPress={onPress}>
        <Icon name={recording ? 'stop' : 'mic'} size={54} tone="onAccent" />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
