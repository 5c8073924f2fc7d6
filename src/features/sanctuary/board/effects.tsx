import type { Cell } from '@salterio/core/sanctuary/grid';
import type { GameEvent, Strike } from '@salterio/core/sanctuary/state';
import { memo, startTransition, use, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { type Drawing, PAINT } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';

import { BoardPicture, offsetOf, Piece, ROUNDED_TILE, Sprite, stamped, TileSize } from './piece';
import { BUBBLE, HEART, PEBBLE, puff, RING, SPARK } from '../art/things';
import { type Play, STEP_MS } from '../play';

/** At the fastest pace, long enough for every effect to end. */
const LINGERING_TURNS = 3;

const DUST = puff(PAINT.parchment);

/** What bursts out of a cell, and its size in tiles. */
const BURSTS: Partial<Record<GameEvent['kind'], [Drawing, number]>> = {
  spark: [SPARK, 1.5],
  key: [RING, 1],
  scroll: [RING, 2],
  animal: [HEART, 0.7],
  trumpet: [RING, 1.5],
  pebble: [RING, 1],
  lamp: [RING, 2],
  mark: [RING, 1.2],
  open: [DUST, 1.2],
  crumble: [DUST, 1.3],
  fled: [DUST, 1.3],
  splash: [puff('#C8ECFF'), 1.3],
  hurt: [puff(PAINT.red), 1.4],
  blast: [RING, 3.5],
  blocked: [BUBBLE, 1.2],
  bossHit: [puff(PAINT.gold), 2.6],
  stillness: [BUBBLE, 4],
  manna: [HEART, 1.2],
};

const STRIKES: Record<Strike['kind'], { ground: string; color: string; glyph: string }> = {
  lightning: { ground: '#FFFFFF', color: '#F5A800', glyph: 'm24-4l-15 24h9l-4 17l18-24h-10l8-17z' },
  wave: {
    ground: '#2387D6',
    color: '#FFFFFF',
    glyph: 'm4 30q8-2 11-14q6-11 17-4q-10 1-7 10q3 7 11 8z',
  },
  spear: { ground: '#FFE9C2', color: PAINT.darkWood, glyph: 'm18.5 0h3v24h5l-6.5 14l-6.5-14h5z' },
  boulder: {
    ground: '#FFE9C2',
    color: '#646C80',
    glyph: 'm6 20a14 14 0 1 0 28 0a14 14 0 1 0-28 0z',
  },
  quake: {
    ground: '#F2B66B',
    color: PAINT.ink,
    glyph: 'm3 20l9-8l7 9l8-10l10 10l-10-4l-8 11l-8-10z',
  },
};

function Flight({ from, to }: { from: Cell; to: Cell }) {
  const tile = use(TileSize);
  const animationName = {
    from: { opacity: 1, transform: offsetOf(from, tile) },
    '85%': { opacity: 1, transform: offsetOf(to, tile) },
    to: { opacity: 0, transform: offsetOf(to, tile) },
  };
  return (
    <Animated.View
      style={[
        styles.corner,
        { animationName, animationDuration: 1.5 * STEP_MS, animationFillMode: 'both' },
      ]}>
      <Sprite drawing={PEBBLE} />
    </Animated.View>
  );
}

const TurnEffects = memo(function TurnEffects({ events }: { events: GameEvent[] }) {
  const cellsOf = (kind: string) =>
    events.flatMap((event) => (event.kind === kind ? event.cell : []));
  return (
    <>
      {Object.entries(STRIKES).map(([kind, { ground, color, glyph }]) => {
        const cells = cellsOf(kind);
        if (cells.length === 0) return null;
        return (
          <Motion key={kind} name="flash" style={styles.board}>
            <BoardPicture>
              <Path d={stamped(cells, ROUNDED_TILE)} fill={ground} fillOpacity={0.8} />
              <Path d={stamped(cells, glyph)} fill={color} />
            </BoardPicture>
          </Motion>
        );
      })}
      {events.map(({ kind, cell, from }, index) => {
        if (from !== undefined) return <Flight key={index} from={from} to={cell} />;
        const burst = BURSTS[kind];
        if (!burst) return null;
        return (
          <Piece key={index} cell={cell}>
            <Motion name="burst">
              <Sprite drawing={burst[0]} tiles={burst[1]} />
            </Motion>
          </Piece>
        );
      })}
    </>
  );
});

export function Effects({ play }: { play: Play }) {
  const [recent, setRecent] = useState<{ turn: number; events: GameEvent[] }[]>([]);
  useEffect(
    () =>
      play.store.subscribe(({ turn, events }) => {
        if (events.length === 0) return;
        const lingers = (earlier: { turn: number }) => turn - earlier.turn < LINGERING_TURNS;
        startTransition(() => setRecent((before) => [...before.filter(lingers), { turn, events }]));
      }),
    [play],
  );
  return recent.map(({ turn, events }) => <TurnEffects key={turn} events={events} />);
}

const styles = StyleSheet.create({
  corner: { position: 'absolute' },
  board: { position: 'absolute', inset: 0 },
});
