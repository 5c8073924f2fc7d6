import { countInSeconds } from '@salterio/core/singing/guide';
import type { Exercise, TargetNote } from '@salterio/core/singing/level';
import { LONGEST_DELAY_SECONDS } from '@salterio/core/singing/score';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/metrics';
import { Art } from '@/features/games/art';
import { PAINT } from '@/features/games/drawing';
import { Glide } from '@/features/games/glide';
import { Motion } from '@/features/games/motion';
import { useWatched } from '@/features/games/use-watched';

import { DOVE } from './art';
import { type LaneScale, laneScale } from './lane-scale';
import type { LiveTake } from './live-take';
import type { Step } from './use-take';
import { VoiceTrace } from './voice-trace';

const NOTE_HEIGHT = 22;
const DOVE_SIZE = 54;
const GLIDE_MS = 110;

type Drawn = { live: LiveTake; scale: LaneScale };

function NoteBar({
  note,
  index,
  isHidden,
  live,
  scale,
}: Drawn & { note: TargetNote; index: number; isHidden: boolean }) {
  const isLit = useWatched(live.store, (state) => live.isLit(state, index));
  const place = { left: scale.xOf(note.startSeconds), width: scale.xOf(note.seconds) - 3 };
  if (isHidden && !isLit) {
    return (
      <View style={[styles.curtain, place]}>
        <Text allowFontScaling={false} style={styles.riddle}>
          ?
        </Text>
      </View>
    );
  }
  const top = scale.yOf(note.midi) - NOTE_HEIGHT / 2;
  return (
    <>
      <View style={[styles.note, isLit && styles.lit, place, { top }]} />
      <Text
        allowFontScaling={false}
        style={[styles.syllable, { left: place.left + 4, top: top + NOTE_HEIGHT + 2 }]}>
        {note.syllable}
      </Text>
    </>
  );
}

function Dove({ exercise, live, scale }: Drawn & { exercise: Exercise }) {
  const midi = useWatched(live.store, ({ lastSung }) => lastSung) ?? exercise.notes[0].midi;
  return (
    <Glide x={0} y={scale.yOf(midi)} ms={GLIDE_MS} style={styles.dove}>
      <Motion name="bob">
        <Art drawing={DOVE} size={DOVE_SIZE} />
      </Motion>
    </Glide>
  );
}

type RollProps = { exercise: Exercise; scale: LaneScale; step: Step; children: ReactNode };

/** One animation carries the whole melody past, so that finding pitch cannot make it stutter. */
function Roll({ exercise, scale, step, children }: RollProps) {
  const from = step === 'singing' ? -countInSeconds(exercise) : 0;
  const to = exercise.seconds + LONGEST_DELAY_SECONDS;
  const at = (seconds: number) => ({ transform: [{ translateX: -scale.xOf(seconds) }] });
  const rolling = {
    animationName: { from: at(from), to: at(to) },
    animationDuration: Math.round(1000 * (to - from)),
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  } as const;
  return (
    <Animated.View style={[styles.roll, { width: scale.xOf(to) }, step !== 'ready' && rolling]}>
      {children}
    </Animated.View>
  );
}

type Props = {
  exercise: Exercise;
  live: LiveTake;
  step: Step;
  /** Hides all notes but the first until they are sung. */ byEar: boolean;
};

export function Lane({ exercise, live, step, byEar }: Props) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  const scale = laneScale(exercise, height);
  return (
    <View
      accessible
      role="img"
      aria-label={t('singing.lane')}
      style={styles.lane}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {!byEar &&
        [...new Set(exercise.notes.map(({ midi }) => midi))].map((midi) => (
          <View key={midi} style={[styles.string, { top: scale.yOf(midi) }]} />
        ))}
      {height > 0 && (
        <View style={styles.now}>
          <Roll key={step} exercise={exercise} scale={scale} step={step}>
            {exercise.notes.map((note, index) => (
              <NoteBar
                key={index}
                note={note}
                index={index}
                isHidden={byEar && index > 0}
                live={live}
                scale={scale}
              />
            ))}
            <VoiceTrace live={live} scale={scale} />
          </Roll>
          <Dove exercise={exercise} live={live} scale={scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, overflow: 'hidden' },
  now: {
    position: 'absolute',
    left: '30%',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: '#FFFFFF30',
  },
  string: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: '#FFFFFF1F' },
  roll: { position: 'absolute', top: 0, bottom: 0 },
  note: {
    position: 'absolute',
    height: NOTE_HEIGHT,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: '#C9BDFF',
    backgroundColor: '#7F68E0',
  },
  lit: { borderColor: '#FFE9A3', backgroundColor: '#F2A922' },
  syllable: { position: 'absolute', color: PAINT.white, fontSize: 16, fontWeight: '700' },
  curtain: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: '#FFFFFF17',
  },
  riddle: { color: '#D9D1FF', fontSize: 34, fontWeight: '800' },
  dove: { position: 'absolute', left: -DOVE_SIZE / 2, top: -0.58 * DOVE_SIZE, width: DOVE_SIZE },
});
