import type { Reel } from './stories-api';

export const firstUnseen = ({ stories }: Reel, seenIds: string[]) =>
  stories.find(({ id }) => !seenIds.includes(id));

/** The user's own stories, then the people with something new, then the rest. */
export function inWatchingOrder(reels: Reel[], userId: string, seenIds: string[]): Reel[] {
  const rank = (reel: Reel) => (reel.author.id === userId ? 0 : firstUnseen(reel, seenIds) ? 1 : 2);
  return [...reels].sort((a, b) => rank(a) - rank(b));
}
