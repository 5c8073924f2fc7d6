import { randomItem, seededRandom } from '@salterio/core/random';
import { DIRECTIONS } from '@salterio/core/sanctuary/grid';
import { isBossLevel, STORIES } from '@salterio/core/sanctuary/level';
import { scoreCeiling, scoreOf, starsOf } from '@salterio/core/sanctuary/score';
import { newGame } from '@salterio/core/sanctuary/state';
import { playTurn } from '@salterio/core/sanctuary/turn';
import { SANCTUARY_LEVELS } from '@salterio/server/features/games/content';
import { describe, expect, test } from 'vitest';

import { actionsOf } from '../../dev/sanctuary/moves';
import recorded from '../fixtures/sanctuary-moves.json';

test('each story has four levels and then a boss of three phases', () => {
  for (const story of STORIES) {
    const levels = SANCTUARY_LEVELS.filter((level) => level.story === story);
    expect(levels.map(({ phases }) => phases.length)).toEqual([0, 0, 0, 0, 3]);
  }
});

describe.each(SANCTUARY_LEVELS)('level $number, $title.es', (level) => {
  test('can be won with three stars and no abilities', () => {
    const game = actionsOf(recorded[level.number]).reduce(playTurn, newGame(level));
    expect(starsOf(game)).toEqual({ finished: true, scroll: true, unharmed: true });
    expect(scoreOf(game)).toBeLessThanOrEqual(scoreCeiling(level));
  });

  test('can be lost, by wandering off the winning path', () => {
    const path = actionsOf(recorded[level.number]);
    const isLostAfter = (_, steps) => {
      const random = seededRandom(steps);
      let game = path.slice(0, steps).reduce(playTurn, newGame(level));
      for (let turn = 0; turn < 600; turn++) game = playTurn(game, randomItem(DIRECTIONS, random));
      return game.status === 'lost';
    };
    expect(path.some(isLostAfter)).toBe(true);
  });
});

test.each(SANCTUARY_LEVELS.filter(isBossLevel))(
  '$title.es beats a hero who stands still',
  (level) => {
    const game = actionsOf('.'.repeat(150)).reduce(playTurn, newGame(level));
    expect(game.status).toBe('lost');
  },
);
