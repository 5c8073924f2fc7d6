import { type Cell, unbreakableRuns } from '@salterio/core/chart/layout';
import { hasWords, lineLyrics } from '@salterio/core/chart/lyrics';
import type { Segment } from '@salterio/core/chart/model';
import type { Chord } from '@salterio/core/music/chord';
import { memo, use, type ReactNode, type Ref } from 'react';
import { Pressable, Text, View, type TextStyle, type ViewProps } from 'react-native';

import type { ChartLook } from './chart-look';
import { ChordNamesContext } from './chord-names';

const NO_BREAK_SPACE = '\u00a0';

// Phones give no width to an ordinary space at the end of a text.
const withSolidEnd = (lyric: string) => lyric.trimEnd().padEnd(lyric.length || 1, NO_BREAK_SPACE);

function ChordName({ chord, style }: { chord: Chord; style: TextStyle }) {
  const nameOf = use(ChordNamesContext);
  return (
    <Text testID="chord" style={style}>
      {nameOf(chord)}
    </Text>
  );
}

type CellProps = {
  cell: Cell;
  look: ChartLook;
  isSung: boolean;
  isCurrent: boolean;
  onPress?: (chordIndex: number, chord: Chord) => void;
};

function ChartCell({ cell, look, isSung, isCurrent, onPress }: CellProps) {
  const { chord, mark, chordIndex, splitsWord } = cell;
  const words = <Text style={look.lyric}>{withSolidEnd(cell.lyric)}</Text>;
  if (!chord && !mark) return words;

  const resting = isSung ? look.cell : look.played;
  const content = (
    <>
      {chord ? (
        <ChordName chord={chord} style={isCurrent ? look.currentChord : look.chord} />
      ) : (
        <Text style={look.mark}>{mark}</Text>
      )}
      {splitsWord ? (
        // The hyphen wraps out of sight unless the chord pulls the syllables far enough apart.
        <View style={look.syllable}>
          {words}
          <View style={look.joinRoom}>
            <View style={look.beforeJoin} />
            <View style={look.join} />
          </View>
        </View>
      ) : (
        isSung && words
      )}
    </>
  );
  if (!chord || !onPress) return <View style={resting}>{content}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      hitSlop={isSung ? 4 : 10}
      style={({ pressed }) => [resting, pressed && look.pressedCell]}
      onPress={() => onPress(chordIndex, chord)}>
      {content}
    </Pressable>
  );
}

type SpokenProps = ViewProps & { segments: Segment[]; ref?: Ref<View>; children: ReactNode };

/** A screen reader hears the words and then their chords, not a mixture of the two. */
function SpokenLine({ segments, ...view }: SpokenProps) {
  const nameOf = use(ChordNamesContext);
  const words = lineLyrics({ kind: 'lyrics', segments });
  const names = segments.flatMap(({ chord }) => (chord ? nameOf(chord) : []));
  return <View accessible role="group" aria-label={`${words} ${names.join(', ')}`} {...view} />;
}

type Props = {
  segments: Segment[];
  look: ChartLook;
  lyricsOnly: boolean;
  /** How many of the section's chords come before this line. */
  chordsBefore: number;
  /** The chord being played, counted within the section, when it is on this line. */
  currentChord: number | null;
  currentRef: Ref<View>;
  onChordPress?: (chordIndex: number, chord: Chord) => void;
};

// Lines are made in a loop, where the compiler cannot skip the ones that did not change.
export const ChartLine = memo(function ChartLine(props: Props) {
  const { segments, look, lyricsOnly, chordsBefore, currentChord, currentRef, onChordPress } =
    props;
  const isSung = hasWords(segments);
  const frame =
    currentChord === null
      ? { style: look.line }
      : { style: [look.line, look.currentLine], ref: currentRef, testID: 'current-line' };

  if (lyricsOnly) {
    return isSung ? (
      <View collapsable={false} {...frame}>
        <Text style={look.lyric}>{lineLyrics({ kind: 'lyrics', segments })}</Text>
      </View>
    ) : null;
  }

  const onPress =
    onChordPress && ((index: number, chord: Chord) => onChordPress(chordsBefore + index, chord));
  const draw = (cell: Cell, key: number) => (
    <ChartCell
      key={key}
      cell={cell}
      look={look}
      isSung={isSung}
      isCurrent={chordsBefore + cell.chordIndex === currentChord}
      onPress={onPress}
    />
  );

  return (
    <SpokenLine segments={segments} {...frame}>
      {unbreakableRuns(segments).map((run, index) =>
        run.length === 1 ? (
          draw(run[0], index)
        ) : (
          <View key={index} style={look.run}>
            {run.map(draw)}
          </View>
        ),
      )}
    </SpokenLine>
  );
});
