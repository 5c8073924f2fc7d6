import { charger, stepTowardHero } from '../enemies';
import { columnOf, rowOf } from '../grid';
import { type Boss, placesOf, strike, winPhase } from './boss';

const SURGE_TURNS = 4;
const HOLD_TURNS_BY_PHASE = [4, 7, 9];

/**
 * Stand on the rock for long enough while his chariot is on the seabed, and the sea closes. Each
 * phase names the rock, then the place where he washes up.
 */
export const pharaoh: Boss = {
  charges: true,
  mark: (game) => placesOf(game)[0],
  progress: ({ fight }) => fight.goals / HOLD_TURNS_BY_PHASE[fight.phase],

  attack(game, body, beat) {
    const { phase } = game.fight;
    const isBoggedDown = game.tiles[body.cell] === 'seabed';
    charger(game, body, isBoggedDown ? 1 : 2);
    if (body.mood === 'calm' && beat % 2 === 0) stepTowardHero(game, body);

    if (phase >= 1 && beat % 7 === 0) {
      const [column, row] = [columnOf(game.hero), rowOf(game.hero)];
      strike(
        game,
        'spear',
        (cell) => rowOf(cell) === row || (phase === 2 && columnOf(cell) === column),
      );
    }
  },

  judge(game, body) {
    const [rock, shore] = placesOf(game);
    if (game.hero !== rock || game.tiles[body.cell] !== 'seabed') return;
    game.events.push({ kind: 'mark', cell: rock });
    if (++game.fight.goals < HOLD_TURNS_BY_PHASE[game.fight.phase]) return;
    game.surgeTurns = SURGE_TURNS;
    game.events.push({ kind: 'splash', cell: body.cell });
    winPhase(game, body);
    body.cell = shore ?? body.cell;
  },
};
