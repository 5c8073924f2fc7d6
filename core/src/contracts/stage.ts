import { z } from 'zod';

import { okSchema } from './common';
import { clientEvent, serverEvent } from './socket';

const count = z.int32().min(0);
const stageIdSchema = z.object({ setlistId: z.uuid() });

const stagePositionSchema = z.object({
  /** What keeps the band on its song when the list changes. Null until the leader first moves. */
  itemId: z.uuid().nullable(),
  itemIndex: count,
  /** Counted in the item's section order. */
  sectionIndex: count,
  chordIndex: count,
});
export type StagePosition = z.infer<typeof stagePositionSchema>;

const stageUpdateSchema = stagePositionSchema.extend({ ...stageIdSchema.shape, seq: count });

const stageStateSchema = stageUpdateSchema.extend({
  leaderId: z.uuid(),
  /** How long ago the server last heard the leader, or null if it never has. */
  leaderQuietMs: z.number().nullable(),
});
export type StageState = z.infer<typeof stageStateSchema>;

export const stageEvents = {
  join: clientEvent({
    name: 'stage:join',
    summary: "Become a member by a join token, or name one's own setlist, and hear its Stage",
    payload: z.union([z.object({ token: z.string().max(200) }), stageIdSchema]),
    reply: stageStateSchema,
  }),
  update: clientEvent({
    name: 'stage:update',
    summary: 'As the leader, move the band. A seq that is not above the stored one is refused',
    payload: stageUpdateSchema,
    reply: stageStateSchema,
  }),
  pulse: clientEvent({
    name: 'stage:pulse',
    summary: 'As the leader, tell the band that one is still there',
    payload: stageIdSchema,
    reply: stageStateSchema,
  }),
  leave: clientEvent({
    name: 'stage:leave',
    summary: 'Stop hearing a Stage',
    payload: stageIdSchema,
    reply: okSchema,
  }),
  state: serverEvent({
    name: 'stage:state',
    summary: 'The whole state of a Stage, once it is stored. Clients ignore a lower seq',
    payload: stageStateSchema,
  }),
};
