import type { Arrangement, ClipFailure, HarmonyClip } from '@salterio/core/contracts/harmonizer';
import type { HarmonyVoice } from '@salterio/core/harmonizer/voices';
import { boolean, index, integer, jsonb, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../../db/columns';
import { userReference } from '../accounts/tables';
import { mediaReference } from '../media/tables';

export const harmonyClips = pgTable(
  'harmony_clips',
  {
    id: primaryId(),
    ownerId: userReference().notNull(),
    title: text().notNull(),
    saved: boolean().notNull().default(false),
    voices: text().array().$type<HarmonyVoice[]>().notNull(),
    chosenKey: text(),
    sourceId: mediaReference(),
    resultId: mediaReference(),
    arrangement: jsonb().$type<Arrangement>(),
    status: text().$type<HarmonyClip['status']>().notNull().default('queued'),
    failure: text().$type<ClipFailure>(),
    progress: real().notNull().default(0),
    /** The month whose use comes back if the job fails. Null once there is a result. */
    chargedMonth: text(),
    /** The run that works on it now, which holds it until `leasedUntil`. */
    runId: uuid(),
    leasedUntil: instant(),
    runs: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt),
    index().on(table.sourceId),
    index().on(table.resultId),
  ],
);
export type ClipRow = typeof harmonyClips.$inferSelect;
