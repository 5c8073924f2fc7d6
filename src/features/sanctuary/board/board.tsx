import { columnOf, COLUMNS, rowOf, ROWS } from '@salterio/core/sanctuary/grid';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Motion } from '@/features/games/motion';

import { Foes, Followers, Hero, Pickups, Stones } from './actors';
import { GoalMark, Hazards, ThreatMarks } from './dangers';
import { Darkness } from './darkness';
import { Effects } from './effects';
import { TileSize } from './piece';
import { Exit, Terrain } from './terrain';
import { WORLDS } from '../art/worlds';
import { type Play, useGame } from '../play';

const FRAME = 4;
const LARGEST_TILE = 68;

/** Shakes when the hero is hurt, and tells a screen reader where the hero stands. */
function Frame({ play, children }: { play: Play; children: ReactNode }) {
  const { t } = useTranslation();
  const hero = useGame(play, (game) => game.hero);
  const isHurt = useGame(play, (game) => game.graceTurns > 0);
  const label = t('sanctuary.position', { column: columnOf(hero) + 1, row: rowOf(hero) + 1 });
  return (
    <View accessible role="img" aria-label={label} testID="board">
      <Motion name={isHurt ? 'shake' : null} style={styles.frame}>
        {children}
      </Motion>
    </View>
  );
}

/** The level, as large as fits. Each layer watches only its own part of the game. */
export function Board({ play }: { play: Play }) {
  const [tile, setTile] = useState(0);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) => {
        const [across, down] = [layout.width - 2 * FRAME, layout.height - 2 * FRAME];
        setTile(Math.floor(Math.min(across / COLUMNS, down / ROWS, LARGEST_TILE)));
      }}>
      {tile > 0 && (
        <TileSize value={tile}>
          <Frame play={play}>
            <View style={{ width: COLUMNS * tile, height: ROWS * tile }}>
              <Terrain play={play} />
              <Hazards play={play} />
              <Exit play={play} />
              <GoalMark play={play} />
              <Stones play={play} />
              <Pickups play={play} />
              {WORLDS[play.level.story].isDark && <Darkness play={play} />}
              <ThreatMarks play={play} />
              <Followers play={play} />
              <Foes play={play} />
              <Hero play={play} />
              <Effects play={play} />
            </View>
          </Frame>
        </TileSize>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { padding: FRAME, borderRadius: 8, backgroundColor: '#00000055', pointerEvents: 'none' },
});
