import { peopleCalls, type Connection, type Restriction } from '@salterio/core/contracts/people';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { keepAccount } from '@/features/accounts/accounts-api';
import { uploadMedia } from '@/features/media/media-api';
import { discardLocalMedia, type LocalMedia } from '@/features/media/pick-media';
import { refresh } from '@/features/wall/cache';
import { usePages } from '@/hooks/use-pages';
import { callApi } from '@/lib/http';

export const usePeopleSearch = (q: string) =>
  useQuery({
    queryKey: ['people', 'search', q],
    queryFn: ({ signal }) => callApi(peopleCalls.search, { query: { q } }, { signal }),
    placeholderData: keepPreviousData,
  });

export const useProfile = (id: string) =>
  useQuery({
    queryKey: ['people', 'profile', id],
    queryFn: () => callApi(peopleCalls.profile, { params: { id } }),
  });

export const useChurchPage = (id: string) =>
  useQuery({
    queryKey: ['people', 'church', id],
    queryFn: () => callApi(peopleCalls.church, { params: { id } }),
  });

export const useConnections = (id: string, kind: Connection) =>
  usePages({
    queryKey: ['people', 'connections', id, kind],
    fetchPage: (cursor) =>
      callApi(peopleCalls.connections, { params: { id, kind }, query: { cursor } }),
  });

export const useRestricted = () =>
  useQuery({
    queryKey: ['people', 'restricted'],
    queryFn: () => callApi(peopleCalls.restricted, {}),
  });

export type Followable = 'person' | 'church';

export async function setFollowed(what: Followable, id: string, followed: boolean): Promise<void> {
  const call = what === 'church' ? peopleCalls.followChurch : peopleCalls.follow;
  await callApi(call, { params: { id }, body: { followed } });
  void refresh('posts', 'stories');
  await refresh('people');
}

export async function setRestriction(
  id: string,
  kind: Restriction,
  active: boolean,
): Promise<void> {
  await callApi(peopleCalls.restrict, { params: { id, kind }, body: { active } });
  void refresh('posts', 'stories', 'people', 'notifications');
}

export async function saveAvatar(picture: LocalMedia | null): Promise<void> {
  const mediaId = picture && (await uploadMedia(picture)).id;
  await keepAccount(callApi(peopleCalls.setAvatar, { body: { mediaId } }));
  if (picture) void discardLocalMedia(picture);
}
