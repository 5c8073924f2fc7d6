import { stageEvents, type StageState } from '@salterio/core/contracts/stage';

import type { StageRow } from './tables';
import type { Context } from '../../context';
import { userRoom } from '../../realtime/rooms';
import { emitEvent, type Io } from '../../realtime/sockets';

export const stageRoom = (setlistId: string) => `stage:${setlistId}`;

/**
 * Something that every process does to its own sockets. The adapter's own broadcast would make
 * this process's sockets wait for PostgreSQL to take the message for the others.
 */
function inEveryProcess<News>(channel: string, act: (io: Io, news: News) => void) {
  return {
    listen: (io: Io) => void io.on(channel, (news: News) => act(io, news)),
    run({ io }: Context, news: News) {
      act(io, news);
      io.serverSideEmit(channel, news);
    },
  };
}

const delivery = inEveryProcess('stage:deliver', (io, state: StageState) =>
  emitEvent(io.local.to(stageRoom(state.setlistId)), stageEvents.state, state),
);

const eviction = inEveryProcess('stage:evict', (io, who: { setlistId: string; userId: string }) =>
  io.local.in(userRoom(who.userId)).socketsLeave(stageRoom(who.setlistId)),
);

const emptying = inEveryProcess('stage:empty', (io, setlistId: string) =>
  io.local.in(stageRoom(setlistId)).socketsLeave(stageRoom(setlistId)),
);

export function hearOtherProcesses(io: Io): void {
  delivery.listen(io);
  eviction.listen(io);
  emptying.listen(io);
}

export const describeStage = ({ leaderSeenAt, ...stage }: StageRow, now: Date): StageState => ({
  ...stage,
  leaderQuietMs: leaderSeenAt && Math.max(0, now.getTime() - leaderSeenAt.getTime()),
});

/** Call it only once the row is committed. */
export function publishStage(context: Context, row: StageRow): StageState {
  const state = describeStage(row, context.clock.now());
  delivery.run(context, state);
  return state;
}

export const evictFromStage = eviction.run;
export const emptyStage = emptying.run;
