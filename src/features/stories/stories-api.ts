import type { Person } from '@salterio/core/contracts/person';
import { storyCalls, type Story } from '@salterio/core/contracts/stories';
import { useQuery } from '@tanstack/react-query';

import { refresh } from '@/features/wall/cache';
import { callApi } from '@/lib/http';

export const STORIES_KEY = ['stories'];

/** A device's clock may be wrong, so an expiry never makes it ask more often than this. */
const LEAST_WAIT_MS = 30_000;

/** One person's stories, oldest first. */
export type Reel = { author: Person; stories: Story[] };

function reelsOf({ items }: { items: Story[] }): Reel[] {
  const reels = new Map<string, Reel>();
  for (const story of items) {
    const newer = reels.get(story.authorId)?.stories ?? [];
    reels.set(story.authorId, { author: story.author, stories: [story, ...newer] });
  }
  return [...reels.values()];
}

function untilNextExpiry(stories: Story[] = []): number | false {
  const soonest = Math.min(...stories.map(({ expiresAt }) => Date.parse(expiresAt)));
  return stories.length > 0 && Math.max(LEAST_WAIT_MS, soonest - Date.now());
}

/** Whoever published last comes first. */
export const useReels = () =>
  useQuery({
    queryKey: STORIES_KEY,
    queryFn: () => callApi(storyCalls.list, {}),
    select: reelsOf,
    refetchInterval: ({ state }) => untilNextExpiry(state.data?.items),
  });

export async function sendStory(id: string, mediaId: string): Promise<void> {
  await callApi(storyCalls.create, { body: { id, mediaId } });
  void refresh('stories');
}

export async function deleteStory(id: string): Promise<void> {
  await callApi(storyCalls.remove, { params: { id } });
  await refresh('stories');
}
