import type { Person } from '@salterio/core/contracts/person';
import { storyCalls, type Story } from '@salterio/core/contracts/stories';
import { useQuery } from '@tanstack/react-query';

import { refresh } from '@/features/wall/cache';
import { unlessGone } from '@/lib/api-error';
import { callApi } from '@/lib/http';
import { queryClient } from '@/lib/queries';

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

/** While the server cannot say which stories have ended, the device's clock does. */
async function listStories() {
  try {
    return await callApi(storyCalls.list, {});
  } catch (error) {
    const known = queryClient.getQueryData<{ items: Story[] }>(STORIES_KEY);
    const items = known?.items.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now());
    if (items) queryClient.setQueryData(STORIES_KEY, { items });
    throw error;
  }
}

/** Whoever published last comes first. */
export const useReels = () =>
  useQuery({
    queryKey: STORIES_KEY,
    queryFn: listStories,
    select: reelsOf,
    refetchInterval: ({ state }) => untilNextExpiry(state.data?.items),
  });

export async function sendStory(id: string, mediaId: string): Promise<void> {
  await callApi(storyCalls.create, { body: { id, mediaId } });
  void refresh('stories');
}

export async function deleteStory(id: string): Promise<void> {
  await callApi(storyCalls.remove, { params: { id } }).catch(unlessGone);
  await refresh('stories');
}
