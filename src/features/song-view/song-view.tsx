import type { Chart } from '@salterio/core/chart/model';
import type { Song } from '@salterio/core/contracts/songs';
import type { Chord } from '@salterio/core/music/chord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { GUTTER, TAB_BAR_HEIGHT, WIDE_FROM } from '@/constants/metrics';
import { ChartView } from '@/features/chart/chart-view';
import { useSectionTitles } from '@/features/chart/use-section-titles';
import { MelodyStrip } from '@/features/melody/hear-it';
import { useMelody } from '@/features/melody/use-melody';

import { ControlPanel } from './control-panel';
import { DiagramStrip } from './diagram-strip';
import { SongBar } from './song-bar';
import { SongChips } from './song-chips';
import { SongDock } from './song-dock';
import { COVER_SIZE, SongHeading } from './song-heading';
import { type SheetName, SongSheets } from './song-sheets';
import { type Choices, songViewActions, useSongSetup } from './store';

/** A column narrower than this many font sizes would wrap most lines. */
const COLUMN_EMS = 17;

export function SongView({ song, chart }: { song: Song; chart: Chart }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const setup = useSongSetup(song.id, chart);
  const titles = useSectionTitles(chart);
  const melody = useMelody(chart, setup.key);
  const [opened, setOpened] = useState<SheetName | null>(null);
  const [chord, setChord] = useState<Chord | null>(null);
  const [dockHeight, setDockHeight] = useState(TAB_BAR_HEIGHT);
  const [pastHeading, setPastHeading] = useState(false);
  const notes = chart.directives.flatMap(({ name, value }) => (name === 'comment' ? value : []));

  const choose = (choices: Choices) => songViewActions.choose(song.id, choices);

  function showChord(tapped: Chord) {
    setChord(tapped);
    setOpened('chord');
  }

  return (
    <Page>
      <View style={styles.page}>
        <SongBar song={song} setup={setup} showsTitle={pastHeading} />
      </View>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPastHeading(nativeEvent.contentOffset.y > COVER_SIZE)}>
        <View style={[styles.page, styles.content, { paddingBottom: dockHeight + GUTTER }]}>
          <SongHeading song={song} scrolledAway={pastHeading} />
          <SongChips
            chart={chart}
            setup={setup}
            melody={melody}
            onCapoChange={(capo) => choose({ capo })}
            onOpen={setOpened}
          />
          {setup.showsDiagrams && !setup.lyricsOnly && (
            <DiagramStrip chart={chart} setup={setup} onPress={showChord} />
          )}
          {notes.length > 0 && <Notice text={notes.join('\n')} />}
          <View style={styles.chart}>
            <ChartView
              chart={chart}
              soundingKey={setup.key}
              capo={setup.capo}
              notation={setup.notation}
              lyricsOnly={setup.lyricsOnly}
              fontSize={setup.fontSize}
              twoColumns={width >= Math.max(WIDE_FROM, 2 * COLUMN_EMS * setup.fontSize * fontScale)}
              current={melody.position}
              onChordPress={(_, tapped) => showChord(tapped)}
            />
          </View>
          {chart.sections.length === 0 && (
            <EmptyState
              icon="document-text-outline"
              title={t('songView.empty')}
              hint={t('songView.emptyHint')}
            />
          )}
        </View>
      </ScrollView>
      <SongDock onHeightChange={setDockHeight}>
        <MelodyStrip melody={melody} sectionTitles={titles} />
        <ControlPanel setup={setup} onKeyChange={(key) => choose({ key })} onOpen={setOpened} />
      </SongDock>
      <SongSheets
        song={song}
        chart={chart}
        setup={setup}
        opened={opened}
        chord={chord}
        onChoose={choose}
        onClose={() => setOpened(null)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1120, alignSelf: 'center' },
  content: { gap: 6, paddingHorizontal: GUTTER },
  chart: { marginTop: 14, paddingHorizontal: 4 },
});
