import type { Arrangement } from '@salterio/core/contracts/harmonizer';
import { spellInKey } from '@salterio/core/harmonizer/tonality';
import type { Key } from '@salterio/core/music/key';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { partColor } from './part-look';
import { useNoteNames } from './use-note-names';
import { POSITION_INTERVAL_MS } from './use-tracks';

const POINTS_PER_SECOND = 130;
const PLAYHEAD_X = 44;
const NOTE_HEIGHT = 18;
const MARGIN = 10;
/** About the width of a letter of a note's name. */
const LETTER_WIDTH = 6.5;
const GLIDE = { duration: POSITION_INTERVAL_MS, easing: Easing.linear };

type NotesProps = {
  parts: Arrangement['parts'];
  musicalKey: Key;
  audible: readonly boolean[];
  height: number;
};

// Apart from the roll, so that the notes are not drawn again each time that it moves.
function Notes({ parts, musicalKey, audible, height }: NotesProps) {
  const colors = useColors();
  const names = useNoteNames();
  const pitches = parts.flatMap(({ notes }) => notes.map(({ midi }) => midi));
  const highest = Math.max(...pitches);
  const lowest = Math.min(...pitches);
  const step = (height - NOTE_HEIGHT - 2 * MARGIN) / Math.max(1, highest - lowest);

  return parts.map(({ part, notes }, index) => (
    <View key={part} style={[StyleSheet.absoluteFill, { opacity: audible[index] ? 1 : 0.18 }]}>
      {notes.map(({ midi, startSeconds, seconds }) => {
        const name = names.ofNote(spellInKey(midi, musicalKey));
        const place = {
          top: MARGIN + (highest - midi) * step,
          left: startSeconds * POINTS_PER_SECOND,
          width: seconds * POINTS_PER_SECOND - 1,
          backgroundColor: partColor(part, colors),
        };
        return (
          <View key={startSeconds} style={[styles.note, place]}>
            {audible[index] && place.width > name.length * LETTER_WIDTH + 2 && (
              <Text allowFontScaling={false} style={[styles.name, { color: colors.onAccent }]}>
                {name}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  ));
}

type Props = NotesProps & { position: number; seconds: number };

/** Every part's notes, high above low, sliding past a line that marks the present. */
export function NoteRoll({ position, seconds, parts, musicalKey, audible, height }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(PLAYHEAD_X - position * POINTS_PER_SECOND, GLIDE) }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('harmonizer.roll')}
      style={[styles.roll, { height, backgroundColor: colors.page }]}>
      <View
        style={[styles.past, { backgroundColor: colors.accentSoft, borderColor: colors.accent }]}
      />
      <Animated.View style={[styles.sheet, { width: seconds * POINTS_PER_SECOND }, slide]}>
        <Notes parts={parts} musicalKey={musicalKey} audible={audible} height={height} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  roll: { borderRadius: RADIUS.small, overflow: 'hidden' },
  past: { width: PLAYHEAD_X, height: '100%', borderRightWidth: 2 },
  sheet: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  note: {
    position: 'absolute',
    height: NOTE_HEIGHT,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 11, fontWeight: '700' },
});
