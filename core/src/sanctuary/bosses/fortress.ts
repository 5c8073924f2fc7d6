import { columnOf, ringOf, rowOf } from '../grid';
import { aheadOfHero, type Boss, placesOf, strike, winPhase } from './boss';

/** March past the banners in order to earn a trumpet, then blow it beside the wall. */
export const fortress: Boss = {
  mark: (game) => placesOf(game)[game.fight.goals],
  progress: (game) => game.fight.goals / (placesOf(game).length + 1),

  attack(game, body, beat) {
    const { phase } = game.fight;
    if (beat % 5 !== 0) return;
    const volley = beat / 5;

    if (phase === 2 && volley % 2 === 0) {
      const target = aheadOfHero(game);
      strike(game, 'boulder', (cell) => ringOf(cell, target) <= 1);
    } else if (phase === 1) {
      strike(game, 'quake', (cell) => ringOf(cell, body.cell) % 2 === volley % 2);
    } else {
      strike(game, 'spear', (cell) => {
        const across = Math.abs(columnOf(cell) - columnOf(body.cell));
        const along = Math.abs(rowOf(cell) - rowOf(body.cell));
        const [isStraight, isDiagonal] = [across === 0 || along === 0, across === along];
        if (phase === 2) return isStraight || isDiagonal;
        return volley % 2 === 1 ? isStraight : isDiagonal;
      });
    }
  },

  judge(game) {
    const banners = placesOf(game);
    if (game.hero !== banners[game.fight.goals]) return;
    const isLapDone = ++game.fight.goals === banners.length;
    if (isLapDone) game.trumpets++;
    game.events.push({ kind: isLapDone ? 'trumpet' : 'mark', cell: game.hero });
  },

  onStruck: winPhase,
};
