import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CONTENT_WIDTH, GUTTER } from '@/constants/metrics';
import { ChartView } from '@/features/chart/chart-view';
import { FollowScrollView } from '@/features/follow/follow-scroll-view';

import { stageActions } from './store';
import type { Part, Scene } from './use-scene';

/** Keeps the first line clear of the faded edge. */
const TOP_SPACE = 64;

type Props = { scene: Scene; part: Part; steers: boolean };

export function WholeChart({ scene, part, steers }: Props) {
  const [lineCentre, setLineCentre] = useState(0);
  const { itemId, itemIndex } = scene.position;
  // The scene's own `jumpTo` is new at every chord, and would draw every line again.
  const jumpTo = (sectionIndex: number, chordIndex = 0) =>
    stageActions.move({ itemId, itemIndex, sectionIndex, chordIndex });

  return (
    <FollowScrollView tabIndex={0} lineCentre={lineCentre} contentContainerStyle={styles.page}>
      <ChartView
        chart={part.chart}
        soundingKey={part.view.key}
        capo={part.view.capo}
        notation={part.view.notation}
        lyricsOnly={scene.setup.lyricsOnly}
        fontSize={scene.setup.fontSize}
        current={scene.stop}
        onChordPress={steers ? (at) => jumpTo(at.sectionIndex, at.chordIndex) : undefined}
        onSectionPress={steers ? jumpTo : undefined}
        onCurrentLineLayout={({ y, height }) => setLineCentre(TOP_SPACE + y + height / 2)}
      />
    </FollowScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: TOP_SPACE,
    paddingHorizontal: GUTTER + 4,
  },
});
