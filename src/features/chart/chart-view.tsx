import { firstColumnLength } from '@salterio/core/chart/layout';
import { lineLyrics } from '@salterio/core/chart/lyrics';
import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { chordViewer } from '@salterio/core/chart/view';
import type { Chord } from '@salterio/core/music/chord';
import type { Key } from '@salterio/core/music/key';
import type { Notation } from '@salterio/core/music/notation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChordNamesContext, useChartLook } from './chart-look';
import { ChartSection } from './chart-section';
import { useSectionTitles } from './use-section-titles';

export const CHART_FONT_SIZE = { min: 14, usual: 18, max: 34, step: 2 };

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
  /** `chord` is the chart's own, before any change of key. */
  onChordPress?: (position: ChartPosition, chord: Chord) => void;
  onSectionPress?: (sectionIndex: number) => void;
  /** Where the line of `current` is, from the top of the sheet, whenever that may have changed. */
  onCurrentLineLayout?: (line: { y: number; height: number }) => void;
};

/** A whole chart. It does not scroll: its screen does. */
export function ChartView({ soundingKey, capo, notation, ...props }: Props) {
  const view = chordViewer(props.chart, { key: soundingKey, capo, notation });
  return (
    <ChordNamesContext value={(chord) => view(chord).name}>
      <Sections {...props} />
    </ChordNamesContext>
  );
}

function Sections(props: Props) {
  const { chart, lyricsOnly = false, fontSize, twoColumns, current } = props;
  const { onChordPress, onSectionPress, onCurrentLineLayout } = props;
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

  const sections = chart.sections.map((section, index) =>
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
  const split = twoColumns ? firstColumnLength(chart.sections) : sections.length;

  return (
    <View ref={sheetRef} testID="chart" style={styles.sheet} onLayout={reportCurrentLine}>
      <View style={styles.column}>{sections.slice(0, split)}</View>
      {split < sections.length && <View style={styles.column}>{sections.slice(split)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', gap: 32 },
  column: { flex: 1, minWidth: 0, gap: 22 },
});
