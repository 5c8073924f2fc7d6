import { roomCodeSchema } from '../contracts/trivia';

export const roomPath = (code: string) => `/games/trivia/room/${code}` as const;

/** The code in a room's link, or null for any other text. The link's host is never used. */
export function roomCodeIn(link: string): string | null {
  const [, rest] = link.split(roomPath(''));
  return roomCodeSchema.safeParse(rest?.split(/[/?#]/)[0]).data ?? null;
}
