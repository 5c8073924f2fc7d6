import { and, eq, getTableColumns, lt, sql } from 'drizzle-orm';

import { stageStates } from './tables';
import type { Db } from '../../db/connect';
import { setlistMembers } from '../setlists/tables';

const given = (name: string) => sql`${sql.placeholder(name)}`;

/** Each is one prepared statement that also checks who asks, as they run for every chord. */
export function prepareStageQueries(db: Db) {
  const itsStage = eq(stageStates.setlistId, given('setlistId'));
  const ledByUser = and(itsStage, eq(stageStates.leaderId, given('userId')));
  const leaderSeenAt = given('now');

  return {
    read: db
      .select(getTableColumns(stageStates))
      .from(stageStates)
      .innerJoin(setlistMembers, eq(setlistMembers.setlistId, stageStates.setlistId))
      .where(and(itsStage, eq(setlistMembers.userId, given('userId'))))
      .prepare('read_stage'),

    move: db
      .update(stageStates)
      .set({
        itemId: given('itemId'),
        itemIndex: given('itemIndex'),
        sectionIndex: given('sectionIndex'),
        chordIndex: given('chordIndex'),
        seq: sql`${stageStates.seq} + 1`,
        leaderSeenAt,
      })
      .where(and(ledByUser, lt(stageStates.seq, given('seq'))))
      .returning()
      .prepare('move_stage'),

    pulse: db
      .update(stageStates)
      .set({ leaderSeenAt })
      .where(ledByUser)
      .returning()
      .prepare('pulse_stage'),
  };
}
