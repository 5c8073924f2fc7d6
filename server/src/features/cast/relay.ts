import type { Io } from '../../realtime/sockets';

/** Carries the news that a session changed to the process that holds its screens. */
export type CastRelay = {
  /** Returns the function that has `onChange` called in every process, this one included. */
  connect: (io: Io, onChange: (code: string) => void) => (code: string) => void;
};

const CHANNEL = 'cast:relay';

export const createCastRelay = (): CastRelay => ({
  connect(io, onChange) {
    io.on(CHANNEL, onChange);
    return (code) => {
      onChange(code);
      io.serverSideEmit(CHANNEL, code);
    };
  },
});
