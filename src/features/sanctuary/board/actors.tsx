import type { Cell, Direction } from '@salterio/core/sanctuary/grid';
import type { Item, Level } from '@salterio/core/sanctuary/level';
import type { Mood } from '@salterio/core/sanctuary/state';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';

import { MovingPiece, Piece, Sprite } from './piece';
import { ALARM, BUBBLE, DIZZY, SNORE, STONE } from '../art/things';
import { enemyArt, itemArt, WORLDS } from '../art/worlds';
import { type Play, useGame } from '../play';

const MOOD_SIGNS: Partial<Record<Mood, Drawing>> = { alert: ALARM, dazed: DIZZY, asleep: SNORE };

const Pickup = memo(function Pickup({ level, item }: { level: Level; item: Item }) {
  // Every running animation costs a little on every frame.
  const isPlentiful = item.kind === 'spark' || item.kind === 'animal';
  const sprite = <Sprite drawing={itemArt(level, item)} />;
  return (
    <Piece cell={item.cell}>{isPlentiful ? sprite : <Motion name="bob">{sprite}</Motion>}</Piece>
  );
});

export function Pickups({ play }: { play: Play }) {
  const items = useGame(play, (game) => game.items);
  return items.map((item) => <Pickup key={item.cell} level={play.level} item={item} />);
}

function Mover({ cell, drawing, tiles }: { cell: Cell; drawing: Drawing; tiles?: number }) {
  return (
    <MovingPiece cell={cell}>
      <Sprite drawing={drawing} tiles={tiles} />
    </MovingPiece>
  );
}

export function Stones({ play }: { play: Play }) {
  const stones = useGame(play, (game) => game.stones);
  return stones.map(({ id, cell }) => <Mover key={id} cell={cell} drawing={STONE} />);
}

export function Followers({ play }: { play: Play }) {
  const followers = useGame(play, (game) => game.followers);
  return followers.map(({ home, cell }) => {
    const drawing = itemArt(play.level, { kind: 'animal', cell: home });
    return <Mover key={home} cell={cell} drawing={drawing} tiles={0.8} />;
  });
}

type FigureProps = { drawing: Drawing; tiles: number; facing: Direction; faint?: boolean };

function Figure({ drawing, tiles, facing, faint }: FigureProps) {
  return (
    <View style={[facing === 'left' && styles.mirrored, faint && styles.faint]}>
      <Sprite drawing={drawing} tiles={tiles} />
    </View>
  );
}

function Foe({ play, id }: { play: Play; id: number }) {
  const { story } = play.level;
  const foe = useGame(play, ({ enemies, fight, stillTurns }) => {
    const enemy = enemies.find((each) => each.id === id);
    if (!enemy) return null;
    const mood = stillTurns > 0 ? 'dazed' : enemy.mood;
    const tiles = enemy.kind === 'boss' ? WORLDS[story].bossSize : 1.08;
    const drawing = enemyArt(story, enemy, fight.phase);
    return { cell: enemy.cell, facing: enemy.facing, mood, tiles, drawing };
  });
  if (!foe) return null;
  const sign = MOOD_SIGNS[foe.mood];
  return (
    <MovingPiece cell={foe.cell}>
      <Figure drawing={foe.drawing} tiles={foe.tiles} facing={foe.facing} />
      {sign && (
        <View style={styles.sign}>
          <Sprite drawing={sign} tiles={0.45} />
        </View>
      )}
    </MovingPiece>
  );
}

export function Foes({ play }: { play: Play }) {
  return play.level.enemies.map((_, id) => <Foe key={id} play={play} id={id} />);
}

export function Hero({ play }: { play: Play }) {
  const { cell, facing, isHurt, isShielded } = useGame(play, (game) => ({
    cell: game.hero,
    facing: game.facing,
    isHurt: game.graceTurns > 0,
    isShielded: game.shieldTurns > 0,
  }));
  return (
    <MovingPiece cell={cell}>
      <Motion name="bob">
        <Figure
          drawing={WORLDS[play.level.story].hero}
          tiles={1.1}
          facing={facing}
          faint={isHurt}
        />
      </Motion>
      {isShielded && (
        <Motion name="pulse" style={styles.over}>
          <Sprite drawing={BUBBLE} tiles={1.35} />
        </Motion>
      )}
    </MovingPiece>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  faint: { opacity: 0.55 },
  over: { position: 'absolute' },
  sign: { position: 'absolute', top: '-25%', right: '-10%' },
});
