import type { RouteTable } from '../../support/access';
import { syncScores } from '../../support/games';

export const routes: RouteTable = {
  'GET /games/:game/board': {
    other: 200,
    async arrange({ owner }) {
      await syncScores(owner, 'trivia', [4000]);
      const query = { among: 'friends', period: 'all' };
      return { params: { game: 'trivia' }, query, secret: owner.user.displayName };
    },
  },
};
