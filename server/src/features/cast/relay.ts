import { EventEmitter } from 'node:events';

import type { Io } from '../../realtime/sockets';

/** Carries the news that a session changed to the processes that hold its screens. */
export type CastRelay = {
  /** Starts hearing the other processes. */
  connect: (io: Io) => void;
  tell: (screenToken: string) => void;
  /** Returns the function that stops listening. */
  listen: (screenToken: string, onChange: () => void) => () => void;
};

const CHANNEL = 'cast:relay';

export function createCastRelay(): CastRelay {
  const screens = new EventEmitter().setMaxListeners(0);
  // A caller chooses the token, and an emitter gives some names, such as "error", a meaning.
  const eventOf = (screenToken: string) => `screen:${screenToken}`;
  const wake = (screenToken: string) => void screens.emit(eventOf(screenToken));
  let others: Io | undefined;

  return {
    connect(io) {
      others = io.on(CHANNEL, wake);
    },
    tell(screenToken) {
      wake(screenToken);
      others?.serverSideEmit(CHANNEL, screenToken);
    },
    listen(screenToken, onChange) {
      screens.on(eventOf(screenToken), onChange);
      return () => void screens.off(eventOf(screenToken), onChange);
    },
  };
}
