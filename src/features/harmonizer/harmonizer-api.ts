import { harmonizerCalls, type HarmonyClip } from '@salterio/core/contracts/harmonizer';
import { mediaUrlOf } from '@salterio/core/contracts/media';
import type { HarmonyVoice } from '@salterio/core/harmonizer/voices';
import { useQuery } from '@tanstack/react-query';

import { withForm } from '@/features/media/kept-files';
import { downloadAudio, sendingForm, type UploadOptions } from '@/features/media/media-api';
import { hasErrorCode, unlessGone } from '@/lib/api-error';
import { callApi } from '@/lib/http';
import { queryClient } from '@/lib/queries';
import { useHasSession } from '@/lib/session';

import type { Take } from './take';
import type { AudioFile } from './tracks';

const PROGRESS_POLL_MS = 400;
const LIST_POLL_MS = 2000;

const LIST_KEY = ['harmony-clips'];
const clipKey = (id: string) => ['harmony-clip', id];

const refreshList = () => void queryClient.invalidateQueries({ queryKey: LIST_KEY });

function cached(clip: HarmonyClip): HarmonyClip {
  queryClient.setQueryData(clipKey(clip.id), clip);
  refreshList();
  return clip;
}

export function useClips() {
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: ({ signal }) => callApi(harmonizerCalls.list, {}, { signal }),
    enabled: useHasSession(),
    refetchInterval: ({ state }) =>
      state.data?.clips.some(({ status }) => status === 'queued') ? LIST_POLL_MS : false,
  });
}

export function useClip(id: string) {
  return useQuery({
    queryKey: clipKey(id),
    queryFn: ({ signal }) => callApi(harmonizerCalls.read, { params: { id } }, { signal }),
    enabled: useHasSession(),
    refetchInterval: ({ state }) =>
      state.data?.status === 'queued' && !hasErrorCode(state.error, 'not-found')
        ? PROGRESS_POLL_MS
        : false,
  });
}

export function usePartFiles(mediaIds: string[]) {
  const download = async (id: string): Promise<AudioFile> => ({
    bytes: await downloadAudio(mediaUrlOf(id)),
    extension: '.mp3',
  });
  return useQuery({
    queryKey: ['harmony-parts', ...mediaIds],
    queryFn: () => Promise.all(mediaIds.map(download)),
    // A file never changes, and fetching it again would stop the player.
    staleTime: 'static',
  });
}

export async function sendTake(take: Take, voices: HarmonyVoice[], options: UploadOptions) {
  const query = { id: take.id, title: take.title, voices: voices.join() };
  const send = (form: FormData) =>
    callApi(harmonizerCalls.create, { query }, sendingForm(form, options));
  // After a refusal too, since it may mean that the count on screen is old.
  return cached(await withForm(take.files[0].bytes, send).finally(refreshList));
}

export const saveClip = (id: string, title: string) =>
  callApi(harmonizerCalls.save, { params: { id }, body: { title } }).then(cached);

export const correctClipKey = (id: string, key: string) =>
  callApi(harmonizerCalls.correctKey, { params: { id }, body: { key } }).then(cached);

export const deleteClip = (id: string) =>
  callApi(harmonizerCalls.remove, { params: { id } }).catch(unlessGone).finally(refreshList);
