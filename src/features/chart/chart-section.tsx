import type { Line, Section } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import type { Chord } from '@salterio/core/music/chord';
import { memo, type Ref } from 'react';
import { Text as PlainText, ScrollView, StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { ChartLine } from './chart-line';
import type { ChartLook } from './chart-look';

/** The lines to draw, with the strings of a tablature joined so that they scroll together. */
function numberLines(lines: Line[]) {
  const numbered: { line: Line; from: number; to: number }[] = [];
  let chords = 0;
  for (const line of lines) {
    const last = numbered.at(-1);
    if (line.kind === 'tab' && last?.line.kind === 'tab') {
      last.line = { kind: 'tab', text: `${last.line.text}\n${line.text}` };
      continue;
    }
    const from = chords;
    if (line.kind === 'lyrics') chords += line.segments.filter(({ chord }) => chord).length;
    numbered.push({ line, from, to: chords });
  }
  return numbered;
}

type Props = {
  section: Section;
  sectionIndex: number;
  title: string;
  look: ChartLook;
  lyricsOnly: boolean;
  /** -1 when the chord being played is not in this section. */
  currentChord: number;
  currentRef: Ref<View>;
  onChordPress?: (position: ChartPosition, chord: Chord) => void;
  onTitlePress?: (sectionIndex: number) => void;
};

export const ChartSection = memo(function ChartSection(props: Props) {
  const {
    section,
    sectionIndex,
    title,
    look,
    lyricsOnly,
    currentChord,
    currentRef,
    onChordPress,
    onTitlePress,
  } = props;
  const colors = useColors();
  const isChorus = section.kind === 'chorus';
  const pressChord =
    onChordPress &&
    ((chordIndex: number, chord: Chord) => onChordPress({ sectionIndex, chordIndex }, chord));

  const heading = (
    <Text
      variant="caption"
      fontWeight="800"
      letterSpacing={1}
      textTransform="uppercase"
      paddingBottom={4}
      tone={isChorus ? 'accent' : 'tertiary'}>
      {title}
    </Text>
  );

  return (
    <View
      style={
        isChorus && [
          styles.chorus,
          { backgroundColor: colors.card, borderColor: colors.accentOutline },
        ]
      }>
      {onTitlePress ? (
        <Tap feel="row" style={styles.title} onPress={() => onTitlePress(sectionIndex)}>
          {heading}
        </Tap>
      ) : (
        heading
      )}
      {numberLines(section.lines).map(({ line, from, to }, index) => {
        switch (line.kind) {
          case 'lyrics':
            return (
              <ChartLine
                key={index}
                segments={line.segments}
                look={look}
                lyricsOnly={lyricsOnly}
                chordsBefore={from}
                currentChord={from <= currentChord && currentChord < to ? currentChord : null}
                currentRef={currentRef}
                onChordPress={pressChord}
              />
            );
          case 'comment':
            return (
              <PlainText key={index} style={look.comment}>
                {line.text}
              </PlainText>
            );
          case 'tab':
            return lyricsOnly ? null : (
              <ScrollView key={index} horizontal tabIndex={0}>
                <PlainText style={look.tab}>{line.text}</PlainText>
              </ScrollView>
            );
          case 'gap':
            return <View key={index} style={look.gap} />;
        }
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  chorus: {
    marginHorizontal: -6,
    paddingHorizontal: 14,
    paddingTop: 14,
    paddingBottom: 10,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  title: { justifyContent: 'center' },
});
