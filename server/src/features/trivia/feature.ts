import { and, eq, inArray, lte, notExists, or } from 'drizzle-orm';

import { triviaChannel } from './referee';
import { oldestLiveRoom } from './room';
import { triviaSockets } from './sockets';
import { triviaPlayers, triviaRooms } from './tables';
import type { Feature } from '../../context';
import type { Job } from '../../jobs';

export const sweepRooms: Job = {
  name: 'sweep-trivia-rooms',
  schedule: '23 * * * *',
  async run({ db, io, clock }) {
    const swept = await db
      .delete(triviaRooms)
      .where(lte(triviaRooms.updatedAt, oldestLiveRoom(clock.now())))
      .returning({ code: triviaRooms.code });
    for (const { code } of swept) io.in(triviaChannel(code)).socketsLeave(triviaChannel(code));
  },
};

export const triviaFeature: Feature = {
  sockets: triviaSockets,
  jobs: [sweepRooms],

  /** Takes the user out of every room, and closes those of their rooms that this leaves empty. */
  async closeAccount(tx, userId) {
    const seats = await tx
      .delete(triviaPlayers)
      .where(eq(triviaPlayers.userId, userId))
      .returning();
    const codes = seats.map(({ code }) => code);
    const isTheirs = or(eq(triviaRooms.hostId, userId), inArray(triviaRooms.code, codes));
    const players = tx.select().from(triviaPlayers).where(eq(triviaPlayers.code, triviaRooms.code));
    await tx.delete(triviaRooms).where(and(isTheirs, notExists(players)));
  },
};
