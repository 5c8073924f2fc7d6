import type { Acknowledgement } from '@salterio/core/contracts/socket';
import { stageEvents } from '@salterio/core/contracts/stage';
import { TICK_MS } from '@salterio/core/rules/stage';
import { createStageClient } from '@salterio/core/stage/client';
import { io } from 'socket.io-client';

export type Player = { token: string; user: { id: string } };

/** The app's own Stage client on a real socket, which reconnects by itself as the app's does. */
export function openStage(url: string, { token, user }: Player, setlistId: string) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 2000,
  });
  const client = createStageClient({
    setlistId,
    userId: user.id,
    now: Date.now,
    onChange: () => {},
    async send({ name }, payload) {
      const answer: Acknowledgement<never> = await socket.timeout(8000).emitWithAck(name, payload);
      if (!answer.ok) throw new Error(answer.code);
      return answer.reply;
    },
  });
  socket.on('connect', () => client.setConnected(true));
  socket.on('disconnect', () => client.setConnected(false));
  socket.on(stageEvents.state.name, client.hear);
  const beat = setInterval(client.tick, TICK_MS);

  function close() {
    clearInterval(beat);
    socket.close();
  }
  return { ...client, socket, close };
}
export type OpenStage = ReturnType<typeof openStage>;
