import { ALL_CELLS, ROWS } from '@salterio/core/sanctuary/grid';
import { use, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { RadialGradient, Rect, Stop } from 'react-native-svg';

import { MovingPiece, Piece, Sprite, TileSize } from './piece';
import { TILE_ART } from '../art/tiles';
import { type Play, useGame } from '../play';

/** Drawn this small and then stretched, since a phone keeps each picture as a bitmap. */
const HALO_POINTS = 120;

type HaloProps = { color: string; tiles: number; stops: [offset: number, opacity: number][] };

function Halo({ color, tiles, stops }: HaloProps) {
  const id = useId();
  const scale = (use(TileSize) * tiles) / HALO_POINTS;
  return (
    <View style={[styles.halo, { transform: [{ scale }] }]}>
      <Svg width={HALO_POINTS} height={HALO_POINTS}>
        <RadialGradient id={id}>
          {stops.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function Night({ play }: { play: Play }) {
  const cell = useGame(play, (game) => game.hero);
  return (
    <MovingPiece cell={cell}>
      <Halo
        color="#0B0824"
        tiles={2 * ROWS}
        stops={[
          [0.12, 0],
          [0.36, 0.76],
        ]}
      />
    </MovingPiece>
  );
}

function Lamp({ cell, isLit }: { cell: number; isLit: boolean }) {
  return (
    <Piece cell={cell}>
      {isLit && (
        <Halo
          color="#FFD66B"
          tiles={3.8}
          stops={[
            [0.2, 0.5],
            [0.7, 0.3],
            [1, 0],
          ]}
        />
      )}
      <Sprite drawing={isLit ? TILE_ART.light : TILE_ART.lamp} />
    </Piece>
  );
}

/** Night everywhere but around the hero, with the lamps showing through it. */
export function Darkness({ play }: { play: Play }) {
  const tiles = useGame(play, (game) => game.tiles);
  const isDawn = useGame(play, (game) => game.status === 'won');
  const lamps = ALL_CELLS.filter((cell) => tiles[cell] === 'lamp' || tiles[cell] === 'light');
  return (
    <View style={[StyleSheet.absoluteFill, styles.clipped]}>
      {!isDawn && <Night play={play} />}
      {lamps.map((cell) => (
        <Lamp key={cell} cell={cell} isLit={tiles[cell] === 'light'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', width: HALO_POINTS, height: HALO_POINTS },
  clipped: { overflow: 'hidden' },
});
