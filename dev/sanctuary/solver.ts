import type { Level } from '@salterio/core/sanctuary/level';
import { type Game, newGame } from '@salterio/core/sanctuary/state';
import { hasStone } from '@salterio/core/sanctuary/terrain';
import { playTurn } from '@salterio/core/sanctuary/turn';

import { type Move, MOVES } from './moves';

const MAX_STATES = 1_500_000;
const MAX_VISITS = 40;
const REVISIT_COST = 2;
const PUSH_COST = 5;
const PROGRESS_REWARD = 60;

type Node = { game: Game; moves: string; pushes: number };

const neededItems = (game: Game) => game.items.filter(({ kind }) => kind !== 'spark');

/** Everything but the enemies and the rhythm of the hazards. */
function situationOf(game: Game): string {
  const changedTiles = game.tiles.flatMap((tile, cell) =>
    tile === game.level.tiles[cell] ? [] : cell + tile,
  );
  const cells = [...game.stones, ...neededItems(game)].map(({ cell }) => cell);
  const { hero, hasPebble, enemies, fight } = game;
  return [hero, hasPebble, enemies.length, fight.phase, fight.goals, cells, changedTiles].join();
}

function timingOf({ turn, fight, enemies, strikes }: Game): string {
  const moods = enemies.map(({ cell, facing, mood, timer }) => cell + facing + mood + timer);
  return [turn, fight.since, moods, strikes.map(({ cells }) => cells[0])].join();
}

function progressOf(game: Game): number {
  const isDone = (tile: string, cell: number) =>
    ['light', 'bridge'].includes(tile) ||
    (tile === 'plate' && hasStone(game, cell)) ||
    (tile !== 'jar' && game.level.tiles[cell] === 'jar');
  return (
    10 * game.fight.phase +
    game.fight.goals +
    game.tiles.filter(isDone).length +
    Number(game.hasScroll) -
    neededItems(game).length
  );
}

/**
 * Moves that earn all three stars with no abilities, or null if none turn up. A best-first search
 * that tries new situations before new timings of old ones; the result is not the shortest.
 */
export function solve(level: Level): string | null {
  const queue = new Map<number, Node[]>([[0, [{ game: newGame(level), moves: '', pushes: 0 }]]]);
  const timingsSeen = new Map<string, Set<string>>();

  for (let expanded = 0; queue.size > 0 && expanded < MAX_STATES; expanded++) {
    const lowest = Math.min(...queue.keys());
    const tied = queue.get(lowest)!;
    const node = tied.pop()!;
    if (tied.length === 0) queue.delete(lowest);

    for (const move of Object.keys(MOVES) as Move[]) {
      const game = playTurn(node.game, MOVES[move]);
      const moves = node.moves + move;
      if (game === node.game || game.livesLost > 0) continue;
      if (game.status === 'won') {
        if (game.hasScroll) return moves;
        continue;
      }

      const [situation, timing] = [situationOf(game), timingOf(game)];
      const timings = timingsSeen.get(situation) ?? new Set();
      if (timings.size >= MAX_VISITS || timings.has(timing)) continue;
      timingsSeen.set(situation, timings.add(timing));

      const pushes = node.pushes + Number(game.stones !== node.game.stones);
      const cost =
        moves.length +
        REVISIT_COST * timings.size +
        PUSH_COST * pushes -
        PROGRESS_REWARD * progressOf(game);
      if (!queue.has(cost)) queue.set(cost, []);
      queue.get(cost)!.push({ game, moves, pushes });
    }
  }
  return null;
}
