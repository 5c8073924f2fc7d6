import { rowOf, ROWS, stepsBetween } from '../grid';
import { hasReachedExit } from '../terrain';
import { aheadOfHero, type Boss, chance, placesOf, strike, winPhase } from './boss';

/** Bring three pairs of animals to the ark. After each pair the water takes another row. */
export const storm: Boss = {
  // Two animals, and then the way back.
  progress: (game) => game.followers.length / 3,

  attack(game, _body, beat) {
    const { phase } = game.fight;
    if (beat % 5 !== 0) return;
    const isOffBeat = beat % 10 === 0;

    if (phase >= 1 && isOffBeat) {
      const row = rowOf(game.hero);
      strike(game, 'wave', (cell) => (rowOf(cell) - row) % 3 === 0);
    } else if (phase === 2) {
      const random = chance(game);
      strike(game, 'lightning', (cell) => cell === game.hero || random() < 0.22);
    } else {
      const target = aheadOfHero(game);
      strike(game, 'lightning', (cell) => stepsBetween(cell, target) <= 1);
    }
  },

  judge(game, body) {
    if (!hasReachedExit(game)) return;
    winPhase(game, body);
    const isDry = (cell: number) => rowOf(cell) < ROWS - game.fight.phase;
    game.followers = [];
    game.tiles = game.tiles.map((tile, cell) => (isDry(cell) ? tile : 'water'));
    game.items = [
      ...game.items.filter(({ cell }) => isDry(cell)),
      ...placesOf(game).map((cell) => ({ kind: 'animal' as const, cell })),
    ];
  },
};
