import { OK } from '@salterio/core/contracts/common';
import { stageEvents } from '@salterio/core/contracts/stage';

import { describeStage, hearOtherProcesses, publishStage, stageRoom } from './audience';
import { prepareStageQueries } from './queries';
import type { Feature } from '../../context';
import { forbidden, found, Refusal } from '../../refusal';
import { createStageFollower } from '../cast/follow';
import { redeemJoinToken } from '../setlists/invitations';

export const stageFeature: Feature = {
  sockets(sockets, context) {
    const { clock } = context;
    const queries = prepareStageQueries(context.db);
    const moveScreens = createStageFollower(context);
    const readAsMember = async (setlistId: string, userId: string) =>
      found((await queries.read.execute({ setlistId, userId }))[0]);
    hearOtherProcesses(context.io);

    sockets.handle(stageEvents.join, async ({ payload, user, socket }) => {
      const setlistId =
        'token' in payload
          ? await redeemJoinToken(context, payload.token, user.id)
          : (await readAsMember(payload.setlistId, user.id)).setlistId;
      // Reading after entering the room leaves no gap for a move, or a removal, to fall into.
      await socket.join(stageRoom(setlistId));
      try {
        return describeStage(await readAsMember(setlistId, user.id), clock.now());
      } catch (error) {
        await socket.leave(stageRoom(setlistId));
        throw error;
      }
    });

    sockets.handle(stageEvents.update, async ({ payload, user }) => {
      const [moved] = await queries.move.execute({ ...payload, userId: user.id, now: clock.now() });
      if (moved) {
        const state = publishStage(context, moved);
        moveScreens(state);
        return state;
      }
      const { leaderId } = await readAsMember(payload.setlistId, user.id);
      if (leaderId !== user.id) throw forbidden();
      throw new Refusal(409, 'stale-seq', 'The Stage has moved since');
    });

    sockets.handle(stageEvents.pulse, async ({ payload, user }) => {
      const [seen] = await queries.pulse.execute({ ...payload, userId: user.id, now: clock.now() });
      if (!seen) throw forbidden();
      return publishStage(context, seen);
    });

    sockets.handle(stageEvents.leave, async ({ payload, socket }) => {
      await socket.leave(stageRoom(payload.setlistId));
      return OK;
    });
  },
};
