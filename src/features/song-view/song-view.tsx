import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import type { Song } from '@salterio/core/contracts/songs';
import type { Chord } from '@salterio/core/music/chord';
import type { Key } from '@salterio/core/music/key';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { GUTTER, TAB_BAR_HEIGHT, WIDE_FROM } from '@/constants/metrics';
import { ChartView } from '@/features/chart/chart-view';
import { useSectionTitles } from '@/features/chart/use-section-titles';
import { FollowButton } from '@/features/follow/follow-button';
import { FollowScrollView } from '@/features/follow/follow-scroll-view';
import { FollowStrip } from '@/features/follow/follow-strip';
import { MelodyStrip } from '@/features/melody/hear-it';

import { ControlPanel } from './control-panel';
import { DiagramStrip } from './diagram-strip';
import { SongBar } from './song-bar';
import { SongChips } from './song-chips';
import { SongDock } from './song-dock';
import { COVER_SIZE, SongHeading } from './song-heading';
import { type SheetName, SongSheets } from './song-sheets';
import { usePlayhead } from './use-playhead';
import { useSongChoices } from './use-song-choices';

/** A column narrower than this many font sizes would wrap most lines. */
const COLUMN_EMS = 17;
/** The scroll is noted in steps, so that scrolling seldom renders anything. */
const SCROLL_STEP = 160;

function ChartNotes({ chart }: { chart: Chart }) {
  const notes = chart.directives.flatMap(({ name, value }) => (name === 'comment' ? value : []));
  return notes.length > 0 && <Notice text={notes.join('\n')} />;
}

type Props = { song: Song; chart: Chart; keyInLink: Key | null };

export function SongView({ song, chart, keyInLink }: Props) {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const { setup, choose, transpose } = useSongChoices(song.id, chart, keyInLink);
  // The chart and its key show a change first. Diagrams, sound and sheets come right after.
  const unhurried = useDeferredValue(setup);
  const titles = useSectionTitles(chart);
  const { follow, melody, position, moveTo } = usePlayhead(chart, unhurried.key);
  const [opened, setOpened] = useState<SheetName | null>(null);
  const [chord, setChord] = useState<Chord | null>(null);
  const [dockHeight, setDockHeight] = useState(TAB_BAR_HEIGHT);
  const [pastHeading, setPastHeading] = useState(false);
  const [scrolled, setScrolled] = useState(0);
  const [chartTop, setChartTop] = useState(0);
  const [lineCentre, setLineCentre] = useState(0);
  const sheetSetup = opened ? setup : unhurried;

  function showChord(tapped: Chord) {
    setChord(tapped);
    setOpened('chord');
  }

  const showTapped = (_: ChartPosition, tapped: Chord) => showChord(tapped);

  return (
    <Page>
      <View style={styles.page}>
        <SongBar song={song} setup={unhurried} showsTitle={pastHeading} />
      </View>
      <FollowScrollView
        lineCentre={position ? chartTop + lineCentre : null}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setPastHeading(contentOffset.y > COVER_SIZE / 2);
          setScrolled(contentOffset.y - (contentOffset.y % SCROLL_STEP));
        }}>
        <View style={[styles.page, styles.content, { paddingBottom: dockHeight + GUTTER }]}>
          <View
            style={styles.aboveChart}
            onLayout={({ nativeEvent }) => setChartTop(nativeEvent.layout.height)}>
            <SongHeading song={song} scrolledAway={pastHeading} />
            <SongChips
              chart={chart}
              setup={unhurried}
              melody={melody}
              onCapoChange={(capo) => choose({ capo })}
              onOpen={setOpened}
            />
            {setup.showsDiagrams && !setup.lyricsOnly && (
              <DiagramStrip chart={chart} setup={unhurried} onPress={showChord} />
            )}
            <ChartNotes chart={chart} />
          </View>
          <View style={styles.chart}>
            <ChartView
              chart={chart}
              soundingKey={setup.key}
              capo={setup.capo}
              notation={setup.notation}
              lyricsOnly={setup.lyricsOnly}
              fontSize={setup.fontSize}
              twoColumns={width >= Math.max(WIDE_FROM, 2 * COLUMN_EMS * setup.fontSize * fontScale)}
              current={position}
              visible={{
                top: scrolled - chartTop,
                bottom: scrolled + SCROLL_STEP + height - chartTop,
              }}
              onChordPress={follow.on ? moveTo : showTapped}
              onCurrentLineLayout={({ y, height }) => setLineCentre(y + height / 2)}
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
      </FollowScrollView>
      <SongDock onHeightChange={setDockHeight}>
        <MelodyStrip melody={melody} sectionTitles={titles} />
        <FollowStrip follow={follow} />
        <ControlPanel setup={setup} onTranspose={transpose} onOpen={setOpened}>
          <FollowButton follow={follow} />
        </ControlPanel>
      </SongDock>
      <SongSheets
        song={song}
        chart={chart}
        setup={sheetSetup}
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
  content: { paddingHorizontal: GUTTER },
  aboveChart: { gap: 6, paddingBottom: 20 },
  chart: { paddingHorizontal: 4 },
});
