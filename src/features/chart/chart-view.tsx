import { firstColumnLength } from '@salterio/core/chart/layout';
import { lineLyrics } from '@salterio/core/chart/lyrics';
import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { chordNamer } from '@salterio/core/chart/view';
import type { Chord } from '@salterio/core/music/chord';
import type { Key } from '@salterio/core/music/key';
import type { Notation } from '@salterio/core/music/notation';
import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsFirstFrame } from '@/hooks/use-is-first-frame';

import { useChartLook } from './chart-look';
import { ChartSection } from './chart-section';
import { ChordNames, type VisibleRange } from './chord-names';
import { useSectionTitles } from './use-section-titles';

export const CHART_FONT_SIZE = { min: 14, usual: 18, max: 34, step: 2 };

/** More lines than a phone shows under a song's heading. */
const OPENING_LINES = 24;

/** How many sections hold the opening lines. */
function openingLength({ sections }: Chart): number {
  let count = 0;
  for (let lines = 0; count < sections.length && lines < OPENING_LINES; count++) {
    lines += sections[count].lines.length + 1;
  }
  return count;
}

type Props = {
  chart: Chart;
  soundingKey?: Key;
  capo?: number;
  /** Without one, chords are named as they were typed. */
  notation?: Notation;
  lyricsOnly?: boolean;
  fontSize?: number;
  twoColumns?: boolean;
  current?: ChartPosition | null;
  /** Without it, the whole chart counts as on screen. */
  visible?: VisibleRange;
  /** `chord` is the chart's own, before any change of key. */
  onChordPress?: (position: ChartPosition, chord: Chord) => void;
  onSectionPress?: (sectionIndex: number) => void;
  /** Where the line of `current` is, from the top of the sheet, whenever that may have changed. */
  onCurrentLineLayout?: (line: { y: number; height: number }) => void;
};

/** A whole chart. It does not scroll: its screen does. */
export function ChartView(props: Props) {
  const { chart, soundingKey, capo, notation, lyricsOnly = false, fontSize, twoColumns } = props;
  const { current, visible, onChordPress, onSectionPress, onCurrentLineLayout } = props;
  const latest = chordNamer(chart, { key: soundingKey, capo, notation });
  const deferred = useDeferredValue(latest);
  const isFirstFrame = useIsFirstFrame();
  const titles = useSectionTitles(chart);
  const look = useChartLook(fontSize ?? CHART_FONT_SIZE.usual);
  const sheetRef = useRef<View>(null);
  const currentRef = useRef<View>(null);

  function reportCurrentLine() {
    if (!sheetRef.current || !onCurrentLineLayout) return;
    currentRef.current?.measureLayout(sheetRef.current, (_x, y, _width, height) =>
      onCurrentLineLayout({ y, height }),
    );
  }
  const onMoved = useEffectEvent(reportCurrentLine);
  useEffect(() => onMoved(), [current?.sectionIndex, current?.chordIndex]);

  const drawn = chart.sections.map((section, index) =>
    lyricsOnly &&
    section.lines.length > 0 &&
    !section.lines.some(lineLyrics) &&
    section.kind !== 'chorus' ? null : (
      <ChartSection
        key={index}
        section={section}
        sectionIndex={index}
        title={titles[index]}
        look={look}
        lyricsOnly={lyricsOnly}
        currentChord={current?.sectionIndex === index ? current.chordIndex : -1}
        currentRef={currentRef}
        onChordPress={onChordPress}
        onTitlePress={onSectionPress}
      />
    ),
  );
  // A long song opens as quickly as a short one: its end is drawn just after its start shows.
  const shown =
    isFirstFrame && visible && !current && !twoColumns ? openingLength(chart) : Infinity;
  const sections = drawn.map(
    (section, index) =>
      section &&
      index < shown && (
        <ChordNames key={index} latest={latest} deferred={deferred} visible={visible}>
          {section}
        </ChordNames>
      ),
  );
  const split = twoColumns ? firstColumnLength(chart.sections) : sections.length;

  return (
    <View ref={sheetRef} testID="chart" style={styles.sheet} onLayout={reportCurrentLine}>
      <View style={styles.column}>{sections.slice(0, split)}</View>
      {split < sections.length && <View style={styles.column}>{sections.slice(split)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', alignItems: 'flex-start', gap: 32 },
  column: { flex: 1, minWidth: 0, gap: 22 },
});
