import type { Chart } from '@salterio/core/chart/model';
import type { Song } from '@salterio/core/contracts/songs';
import type { Chord } from '@salterio/core/music/chord';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { YStack } from 'tamagui';

import { Notice } from '@/components/ui/notice';
import { Header, Page } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { DOCK_SPACING, FORM_WIDTH, GUTTER, TAB_BAR_HEIGHT, WIDE_FROM } from '@/constants/metrics';
import { ChartView } from '@/features/chart/chart-view';
import { useBottomSpace } from '@/hooks/use-bottom-space';

import { ControlPanel } from './control-panel';
import { DiagramStrip } from './diagram-strip';
import { SongChips } from './song-chips';
import { type SheetName, SongSheets } from './song-sheets';
import { type Choices, songViewActions, useSongSetup } from './store';

const PAGE = { width: '100%', maxWidth: 1120, alignSelf: 'center' } as const;
/** A column narrower than this many font sizes would wrap most lines. */
const COLUMN_EMS = 17;

export function SongView({ song, chart }: { song: Song; chart: Chart }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const bottom = useBottomSpace();
  const setup = useSongSetup(song.id, chart);
  const [opened, setOpened] = useState<SheetName | null>(null);
  const [chord, setChord] = useState<Chord | null>(null);
  const [dockHeight, setDockHeight] = useState(TAB_BAR_HEIGHT);
  const notes = chart.directives.flatMap(({ name, value }) => (name === 'comment' ? value : []));

  const choose = (choices: Choices) => songViewActions.choose(song.id, choices);

  function showChord(tapped: Chord) {
    setChord(tapped);
    setOpened('chord');
  }

  return (
    <Page>
      <YStack {...PAGE}>
        <Header title={song.title} subtitle={song.artist} />
      </YStack>
      <ScrollView>
        <YStack
          {...PAGE}
          gap={6}
          paddingHorizontal={GUTTER}
          paddingBottom={bottom + dockHeight + GUTTER}>
          <SongChips
            chart={chart}
            setup={setup}
            onCapoChange={(capo) => choose({ capo })}
            onOpen={setOpened}
          />
          {setup.showsDiagrams && !setup.lyricsOnly && (
            <DiagramStrip chart={chart} setup={setup} onPress={showChord} />
          )}
          {notes.length > 0 && <Notice text={notes.join('\n')} />}
          <YStack paddingTop={14} paddingHorizontal={4}>
            <ChartView
              chart={chart}
              soundingKey={setup.key}
              capo={setup.capo}
              notation={setup.notation}
              lyricsOnly={setup.lyricsOnly}
              fontSize={setup.fontSize}
              twoColumns={width >= Math.max(WIDE_FROM, 2 * COLUMN_EMS * setup.fontSize * fontScale)}
              onChordPress={(_, tapped) => showChord(tapped)}
            />
          </YStack>
          {chart.sections.length === 0 && (
            <EmptyState
              icon="document-text-outline"
              title={t('songView.empty')}
              hint={t('songView.emptyHint')}
            />
          )}
        </YStack>
      </ScrollView>
      <YStack
        position="absolute"
        bottom={bottom - 4}
        width="100%"
        maxWidth={FORM_WIDTH}
        alignSelf="center"
        gap={DOCK_SPACING}
        paddingHorizontal={12}
        pointerEvents="box-none"
        onLayout={({ nativeEvent }) => setDockHeight(nativeEvent.layout.height)}>
        <ControlPanel setup={setup} onKeyChange={(key) => choose({ key })} onOpen={setOpened} />
      </YStack>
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
