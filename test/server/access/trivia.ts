import type { RouteTable } from '../../support/access';

/** Rooms have only socket events, whose access trivia.test.ts covers. */
export const routes: RouteTable = {};

export const lastingTables = { trivia_rooms: 'A room outlives its host, and is swept once idle' };
