import { ALL_CELLS, type Cell } from '@salterio/core/sanctuary/grid';
import type { Level } from '@salterio/core/sanctuary/level';
import { dangerAt } from '@salterio/core/sanctuary/terrain';
import { markOf, threatsOf } from '@salterio/core/sanctuary/threats';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Drawing } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';

import { BoardPicture, Piece, ROUNDED_TILE, Sprite, stamped } from './piece';
import { MARK } from '../art/things';
import { HAZARD_ART } from '../art/tiles';
import { type Play, STEP_MS, useGame } from '../play';

const CROSS = 'm14 14l12 12m0-12l-12 12';

/** The cells of tides and fires, grouped by those that rise and fall together. */
function hazardGroups({ tiles, delays }: Level): Cell[][] {
  const groups: Record<string, Cell[]> = {};
  for (const cell of ALL_CELLS.filter((each) => HAZARD_ART[tiles[each]])) {
    (groups[tiles[cell] + delays[cell]] ??= []).push(cell);
  }
  return Object.values(groups);
}

type CoverProps = { cells: Cell[]; drawing?: Drawing; shown: boolean };

function HazardCover({ cells, drawing, shown }: CoverProps) {
  const fade = { transitionProperty: 'opacity', transitionDuration: STEP_MS } as const;
  return (
    <Animated.View style={{ position: 'absolute', inset: 0, opacity: Number(shown), ...fade }}>
      {cells.map((cell) => (
        <Piece key={cell} cell={cell}>
          {drawing && <Sprite drawing={drawing} />}
        </Piece>
      ))}
    </Animated.View>
  );
}

function HazardGroup({ play, cells }: { play: Play; cells: Cell[] }) {
  const danger = useGame(play, (game) => dangerAt(game, cells[0]));
  const art = HAZARD_ART[play.level.tiles[cells[0]]];
  return (
    <>
      <HazardCover cells={cells} drawing={art?.warning} shown={danger === 'warning'} />
      <HazardCover cells={cells} drawing={art?.harmful} shown={danger === 'harmful'} />
    </>
  );
}

export function Hazards({ play }: { play: Play }) {
  return hazardGroups(play.level).map((cells) => (
    <HazardGroup key={cells[0]} play={play} cells={cells} />
  ));
}

/** Marks what is about to be attacked, by shape as well as by colour. */
export function ThreatMarks({ play }: { play: Play }) {
  const paths = useGame(play, (game) => {
    const { watched, coming, imminent } = threatsOf(game);
    return {
      watched: stamped(watched, ROUNDED_TILE),
      coming: stamped(coming, ROUNDED_TILE),
      imminent: stamped(imminent, ROUNDED_TILE) + stamped(imminent, CROSS),
    };
  });
  return (
    <BoardPicture>
      <Path d={paths.coming} fill="#F0303045" stroke="#D01F2E" strokeWidth={1.5} />
      <Path d={paths.watched} fill="#FFF04DCC" stroke="#E0670B" strokeWidth={2} />
      <Path d={paths.imminent} fill="#E5202EB0" stroke="#FFFFFF" strokeWidth={2} />
    </BoardPicture>
  );
}

export function GoalMark({ play }: { play: Play }) {
  const cell = useGame(play, markOf);
  if (cell === null) return null;
  return (
    <Piece cell={cell}>
      <Motion name="pulse">
        <Sprite drawing={MARK} />
      </Motion>
    </Piece>
  );
}
