import { emptyProgress } from '@salterio/core/games/progress';
import { ABILITIES, SHIELD_TURNS } from '@salterio/core/sanctuary/abilities';
import { faithLeft, withNextRank } from '@salterio/core/sanctuary/faith';
import { cellAt, COLUMNS, DIRECTIONS, ROWS } from '@salterio/core/sanctuary/grid';
import { parseLevel } from '@salterio/core/sanctuary/level';
import { LIVES, newGame } from '@salterio/core/sanctuary/state';
import { dangerAt, isOpenAir } from '@salterio/core/sanctuary/terrain';
import { threatsOf } from '@salterio/core/sanctuary/threats';
import { playTurn } from '@salterio/core/sanctuary/turn';
import { SANCTUARY_LEVELS } from '@salterio/server/features/games/content';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { actionsOf } from '../../dev/sanctuary/moves';

const ALL_ABILITIES = { shield: 1, stillness: 1, manna: 1 };

/** A level whose top left corner is `rows`, and the rest wall. */
function scene(...rows) {
  const map = Array.from({ length: ROWS }, (_, row) => (rows[row] ?? '').padEnd(COLUMNS, '#'));
  const { title, tips, scroll } = SANCTUARY_LEVELS[0];
  return newGame(parseLevel({ title, tips, scroll, map }, 'ark', 1), ALL_ABILITIES);
}

const play = (game, moves) => actionsOf(moves).reduce(playTurn, game);

describe('the hero', () => {
  test('spends no turn walking into a wall, water or the edge', () => {
    const game = scene('@~');
    for (const direction of DIRECTIONS) expect(playTurn(game, direction)).toBe(game);
  });

  test('opens one gate with each key', () => {
    expect(play(scene('k@GG'), 'R').hero).toBe(1);
    expect(play(scene('k@GG'), 'LRRR')).toMatchObject({ hero: 2, keys: 0 });
  });

  test('pushes one stone at a time, and a stone in water makes a bridge', () => {
    expect(play(scene('@oo.'), 'R').hero).toBe(0);
    expect(play(scene('@o~E'), 'RRR')).toMatchObject({ status: 'won', stones: [] });
  });

  test('opens a door only with every plate covered', () => {
    const onePlate = play(scene('_o@o_', '##D'), 'LR');
    expect(play(onePlate, 'D').hero).toBe(cellAt(2, 0));
    expect(play(onePlate, 'RLD').hero).toBe(cellAt(2, 1));
  });

  test('leaves only with every animal, which follow in line', () => {
    expect(play(scene('E@aa'), 'L').status).toBe('playing');
    const game = play(scene('E@aa'), 'RRLLL');
    expect(game.status).toBe('won');
    expect(game.followers.map(({ cell }) => cell)).toEqual([1, 2]);
  });

  test('has a few safe turns after each lost life, and loses with the last', () => {
    const pricked = play(scene('@^'), 'R...');
    expect(pricked.lives).toBe(LIVES - 1);
    expect(play(pricked, '.'.repeat(20))).toMatchObject({ lives: 0, status: 'lost' });
  });

  test('fells a whole cracked wall with a trumpet, and cannot waste one', () => {
    const game = play(scene('@t.%%#%'), 'R');
    expect(playTurn(game, 'use')).toBe(game);
    expect(play(game, 'R!').tiles.slice(3, 7)).toEqual(['rubble', 'rubble', 'wall', 'cracked']);
  });

  test('slings over water but not through walls', () => {
    expect(play(scene('@p~x', '#D'), 'R!D').hero).toBe(cellAt(1, 1));
    expect(play(scene('@p#x'), 'R!').tiles[3]).toBe('jar');
    expect(play(scene('@p..z'), 'RR!')).toMatchObject({ enemies: [], hasPebble: false });
  });
});

describe('dangers', () => {
  test.each(['0', 'f'])('the hazard "%s" warns for two turns before it hurts', (symbol) => {
    let game = play(scene(`@${symbol}`), 'R');
    const seen = [];
    for (; game.lives === LIVES; game = playTurn(game, 'wait')) seen.push(dangerAt(game, 1));
    expect(seen.slice(-3)).toEqual(['safe', 'warning', 'warning']);
  });

  test('walking through a patrol hurts, and walking behind it does not', () => {
    expect(play(scene('@H'), 'R').lives).toBe(LIVES - 1);
    expect(play(scene('@h....'), 'RRR').lives).toBe(LIVES);
  });

  test('a chaser finds its way round a wall, and can be outrun', () => {
    expect(play(scene('@#c', '...'), '.'.repeat(10)).lives).toBe(LIVES - 1);
    expect(play(scene('c@.......'), 'RRRRRRR').lives).toBe(LIVES);
  });

  test('a chariot marks its lane, and misses a hero who steps aside', () => {
    const spotted = play(scene('.@...r', '#.'), '.');
    expect(threatsOf(spotted).coming).toEqual([4, 3, 2, 1, 0]);
    expect(play(spotted, '....').lives).toBe(LIVES - 1);
    expect(play(spotted, 'D....')).toMatchObject({ lives: LIVES, enemies: [{ mood: 'dazed' }] });
  });

  test("a stone blocks a watchman's sight", () => {
    expect(play(scene('@.w'), '.....').lives).toBe(LIVES - 1);
    expect(play(scene('@ow'), '.'.repeat(20)).lives).toBe(LIVES);
  });

  test('straw wakes a lion, and lamplight keeps it away', () => {
    expect(play(scene('@...z'), 'RRR.....').lives).toBe(LIVES);
    expect(play(scene('@,...z'), 'RR........').lives).toBe(LIVES - 1);
    expect(play(scene('@,l..z'), 'RR........').lives).toBe(LIVES);
  });
});

describe('faith', () => {
  test('the shield protects for a while, once for each rank', () => {
    const shielded = play(playTurn(scene('@^'), 'shield'), `R${'.'.repeat(SHIELD_TURNS - 2)}`);
    expect(shielded.lives).toBe(LIVES);
    expect(playTurn(shielded, 'shield')).toBe(shielded);
    expect(playTurn(shielded, 'wait').lives).toBe(LIVES - 1);
  });

  test('stillness stops enemies', () => {
    expect(play(playTurn(scene('@..H'), 'stillness'), '.....').enemies[0].cell).toBe(3);
  });

  test('manna gives back a life, and is kept while none is lost', () => {
    const game = scene('@^');
    expect(playTurn(game, 'manna')).toBe(game);
    expect(playTurn(play(game, 'RL'), 'manna')).toMatchObject({ lives: LIVES, livesLost: 1 });
  });

  test('is earned by best scores and spent on ranks', () => {
    const progress = { ...emptyProgress('sanctuary'), scores: [1550, 1620] };
    expect(faithLeft(progress)).toBe(31);
    const bought = withNextRank(progress, 'shield');
    expect([bought.abilities.shield, faithLeft(bought)]).toEqual([1, 11]);
    expect(withNextRank(bought, 'manna')).toBeNull();
  });
});

test('any actions on any level keep the rules, and never change an earlier moment', () => {
  const action = fc.constantFrom(...DIRECTIONS, 'up', 'wait', 'use', ...ABILITIES);
  const actions = fc.array(action, { minLength: 60, maxLength: 120 });
  const isSound = (level, list) => {
    let game = newGame(level, ALL_ABILITIES);
    for (const next of list) {
      const before = JSON.stringify(game);
      const after = playTurn(game, next);
      expect(JSON.stringify(game)).toBe(before);
      expect(JSON.stringify(playTurn(game, next))).toBe(JSON.stringify(after));
      const actors = [after.hero, ...after.enemies.map(({ cell }) => cell)];
      expect(actors.every((cell) => isOpenAir(after, cell))).toBe(true);
      expect(after.lives === 0).toBe(after.status === 'lost');
      game = after;
    }
  };
  fc.assert(fc.property(fc.constantFrom(...SANCTUARY_LEVELS), actions, isSound), {
    seed: 7,
    numRuns: 50,
  });
});

test('a malformed map is refused', () => {
  expect(() => scene('@?')).toThrow('unknown symbol');
  expect(() => scene('..')).toThrow('no start');
  expect(() => scene('@.........')).toThrow('not 9 by 11');
});
