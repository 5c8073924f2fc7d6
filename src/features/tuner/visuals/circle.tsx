import { mod12 } from '@salterio/core/music/note';
import { IN_TUNE_CENTS, SCALE_CENTS } from '@salterio/core/rules/tuner';
import { TWELVE_NOTES } from '@salterio/core/tuner/pitch';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { polar, topArc, type VisualProps } from './visual';
import { CentsReadout, NoteReadout, useVerdictTone } from '../readouts';
import { useNoteNames } from '../use-note-names';
import { useReading } from '../use-tuner';

const DEGREES_PER_CENT = 3;

/** A wheel of the twelve notes, around a bead that rests at the top when in tune. */
export function NoteCircle({ cents, width, height }: VisualProps) {
  const colors = useColors();
  const { nameOf } = useNoteNames();
  const color = colors[useVerdictTone()];
  const sounding = useReading(({ heard }) => mod12(heard.midi));
  const side = Math.min(width, height);
  const disc = 0.135 * side;
  const track = { radius: 0.29 * side, width: 0.04 * side };
  const bead = 1.9 * track.width;
  const orbit = useAnimatedStyle(() => ({
    transform: [{ rotate: `${cents.get() * DEGREES_PER_CENT}deg` }, { translateY: -track.radius }],
  }));
  const stroke = { fill: 'none', strokeWidth: track.width } as const;

  return (
    <View style={[styles.centred, { width: side, height: side }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
        <Svg width={side} height={side} viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
          <Path
            {...stroke}
            d={topArc(track.radius, SCALE_CENTS * DEGREES_PER_CENT)}
            stroke={colors.inset}
            strokeLinecap="round"
          />
          <Path
            {...stroke}
            d={topArc(track.radius, IN_TUNE_CENTS * DEGREES_PER_CENT)}
            stroke={colors.success}
            strokeOpacity={0.35}
          />
        </Svg>
        <Animated.View
          style={[
            styles.round,
            styles.bead,
            { width: bead, height: bead, backgroundColor: color, borderColor: colors.card },
            orbit,
          ]}
        />
        {TWELVE_NOTES.map((note, index) => {
          const { x, y } = polar((side - disc) / 2, 30 * index);
          const place = {
            width: disc,
            height: disc,
            transform: [{ translateX: x }, { translateY: y }],
          };
          const name = nameOf(note);
          return (
            <View
              key={note}
              style={[
                styles.round,
                styles.centred,
                place,
                index === sounding && { backgroundColor: color },
              ]}>
              <Text
                fontSize={Math.round(disc * (name.length > 2 ? 0.34 : 0.42))}
                fontWeight="700"
                tone={index === sounding ? 'onAccent' : 'secondary'}
                allowFontScaling={false}>
                {name}
              </Text>
            </View>
          );
        })}
      </View>
      <NoteReadout size={0.26 * side} />
      <CentsReadout fontSize={Math.round(Math.max(13, 0.05 * side))} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  round: { position: 'absolute', borderRadius: RADIUS.pill },
  bead: { borderWidth: 3 },
});
