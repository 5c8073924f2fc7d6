import { alarm, stepTowardHero } from '../enemies';
import { ringOf, stepsBetween } from '../grid';
import { type Enemy, type Game, setMood } from '../state';
import { enemyMayEnter, tasksLeft } from '../terrain';
import { aheadOfHero, type Boss, placesOf, strike, WARNING_TURNS, winPhase } from './boss';

function crouch(game: Game, body: Enemy) {
  const target = aheadOfHero(game);
  strike(game, 'quake', (cell) => ringOf(cell, target) <= 1 && enemyMayEnter(game, cell));
  setMood(body, 'alert', WARNING_TURNS);
}

/** Comes down inside the area that has just been struck, as far as it can reach. */
function pounce(game: Game, body: Enemy) {
  const struck = game.events.filter(({ kind }) => kind === 'quake').map(({ cell }) => cell);
  struck.sort((a, b) => stepsBetween(b, body.cell) - stepsBetween(a, body.cell));
  body.cell = struck[0] ?? body.cell;
  setMood(body, 'dazed', 2);
}

/** Light every lamp in each of the night's three watches. It prowls, then pounces, then roars. */
export const lion: Boss = {
  progress(game) {
    const lit = game.tiles.filter((tile) => tile === 'light').length;
    return lit / (lit + tasksLeft(game));
  },

  attack(game, body, beat) {
    const { phase } = game.fight;
    if (phase === 2 && beat % 24 === 6) {
      for (const enemy of game.enemies) if (enemy.mood === 'asleep') alarm(game, enemy);
    }
    if (body.mood === 'alert') {
      if (body.timer === 0) pounce(game, body);
    } else if (phase >= 1 && beat % 9 === 0) {
      crouch(game, body);
    } else if (beat % 2 === 0) {
      stepTowardHero(game, body);
    }
  },

  judge(game, body) {
    if (tasksLeft(game) > 0) return;
    winPhase(game, body);
    const lamps = placesOf(game);
    if (lamps.length === 0) return;
    game.tiles = game.tiles.map((tile, cell) =>
      lamps.includes(cell) ? 'lamp' : tile === 'light' ? 'floor' : tile,
    );
  },
};
