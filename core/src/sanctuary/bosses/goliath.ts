import { columnOf, rowOf } from '../grid';
import { type Enemy, type Game, setMood } from '../state';
import { type Boss, strike, WARNING_TURNS, winPhase } from './boss';

/** Five smooth stones in all. */
const HITS_BY_PHASE = [1, 2, 2];
const BOAST_TURNS_BY_PHASE = [8, 6, 5];
const STALK_TURNS = 6;

function hurl(game: Game, body: Enemy) {
  const { phase } = game.fight;
  const [column, row] = [columnOf(game.hero), rowOf(game.hero)];
  if (phase === 0) strike(game, 'spear', (cell) => columnOf(cell) === column);
  else strike(game, 'spear', (cell) => [0, 2].includes(Math.abs(columnOf(cell) - column)));
  if (phase === 2) strike(game, 'quake', (cell) => (rowOf(cell) - row) % 3 === 0);
  setMood(body, 'alert', WARNING_TURNS);
}

/** He stalks behind his shield, throws, then lowers it to boast: the moment for the sling. */
export const goliath: Boss = {
  progress: ({ fight }) => fight.goals / HITS_BY_PHASE[fight.phase],

  attack(game, body, beat) {
    if (body.timer > 0) {
      const isStalking = body.mood === 'rushing' && beat % 2 === 0;
      if (isStalking) body.cell += Math.sign(columnOf(game.hero) - columnOf(body.cell));
    } else if (body.mood === 'rushing') {
      hurl(game, body);
    } else if (body.mood === 'alert') {
      setMood(body, 'exposed', BOAST_TURNS_BY_PHASE[game.fight.phase]);
    } else {
      setMood(body, 'rushing', STALK_TURNS);
    }
  },

  onStruck(game, body) {
    if (body.mood !== 'exposed') {
      game.events.push({ kind: 'blocked', cell: body.cell });
    } else if (++game.fight.goals === HITS_BY_PHASE[game.fight.phase]) {
      winPhase(game, body);
    } else {
      game.events.push({ kind: 'bossHit', cell: body.cell });
      setMood(body, 'dazed', WARNING_TURNS);
    }
  },
};
