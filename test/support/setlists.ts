import { parseChordPro } from '@salterio/core/chart/read-text';
import {
  setlistCalls,
  setlistEntity,
  setlistItemEntity,
  type Setlist,
  type SetlistItem,
} from '@salterio/core/contracts/setlists';
import type { Song } from '@salterio/core/contracts/songs';
import { stageEvents } from '@salterio/core/contracts/stage';
import { inOrder } from '@salterio/core/setlists/order';
import { songFields } from '@salterio/core/songs/song-fields';
import type { SyncEngine } from '@salterio/core/sync/engine';
import type { Draft } from '@salterio/core/sync/entity';
import type { Db } from '@salterio/server/db/connect';
import { storeSongs } from '@salterio/server/features/songs/store';
import { randomUUID } from 'node:crypto';

import { catalogSong } from './library';
import type { TestUser } from './server';
import { openDevice } from './sync';

const CHARTS = [
  `{title: Luz de la mañana}
{key: G}
{start_of_verse}
[G]Vienes con la [C]luz de la ma[D]ñana
[Em]Llenas de tu [C]paz esta [G]casa
{end_of_verse}
{start_of_chorus}
[Am]Te damos [D7]gracias, Se[G]ñor
{end_of_chorus}
{start_of_verse}
[Bm]Cuando cae la [C]tarde te [D]quedas
{end_of_verse}`,
  `{title: Mesa abierta}
{key: D}
{start_of_verse}
[D]Hay un sitio en tu [A]mesa para [Bm]mí
{end_of_verse}
{start_of_chorus}
[G]Pan que se [A]parte por [D]todos
{end_of_chorus}`,
  `{title: Camino a casa}
{key: E}
[E]Vamos can[B]tando el ca[A]mino`,
];

export const setlistOf = (ownerId: string, name = 'Culto del domingo'): Draft<Setlist> => ({
  id: randomUUID(),
  ownerId,
  name,
  date: '2027-01-10',
  context: 'service',
  members: [],
});

export const itemOf = (
  setlistId: string,
  song: Pick<Song, 'id' | 'title' | 'originalKey'>,
  values: Partial<SetlistItem> = {},
): Draft<SetlistItem> => ({
  id: randomUUID(),
  setlistId,
  songId: song.id,
  title: song.title,
  position: 'a9',
  key: song.originalKey,
  capo: 0,
  sectionOrder: [],
  note: '',
  ...values,
});

/** A list of three new catalog songs, in G, D and E, made on one of the leader's devices. */
export async function createSetlist(
  { db }: { db: Db },
  leader: Pick<TestUser, 'user' | 'http'>,
  firstItem: Partial<SetlistItem> = {},
) {
  const songs = CHARTS.map((text) => catalogSong('', songFields(parseChordPro(text, 'es'))));
  await storeSongs(db, songs);
  const setlist = setlistOf(leader.user.id);
  const items = songs.map((song, index) =>
    itemOf(setlist.id, song, { position: `a${index}`, ...(index === 0 && firstItem) }),
  );
  const device = await openDevice(leader);
  await device.save(setlistEntity, [setlist]);
  await device.save(setlistItemEntity, items);
  await device.sync();
  return { setlistId: setlist.id, setlist, songs, items, device };
}

export const invitationTo = async (id: string, inviter: Pick<TestUser, 'call'>) =>
  (await inviter.call(setlistCalls.invite, { params: { id } })).token;

/** Joins with a real invitation, and returns the socket, which is on the list's Stage. */
export async function joinSetlist(setlistId: string, inviter: TestUser, member: TestUser) {
  const socket = await member.connect();
  await socket.send(stageEvents.join, { token: await invitationTo(setlistId, inviter) });
  return socket;
}

export const titlesOn = (device: SyncEngine) =>
  inOrder(device.list(setlistItemEntity)).map(({ title }) => title);
