import { expect } from '@playwright/test';
import { encodeWav } from '@salterio/core/audio/wav';
import { harmonizerCalls } from '@salterio/core/contracts/harmonizer';
import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';
import { outlineEntity } from '@salterio/core/contracts/sermons';
import { setlistEntity, setlistItemEntity } from '@salterio/core/contracts/setlists';
import { songCalls } from '@salterio/core/contracts/songs';
import { triviaEvents } from '@salterio/core/contracts/trivia';
import { randomUUID } from 'node:crypto';

import * as community from './community';
import { syncScores } from './games';
import { favoriteOf, ownSong } from './library';
import { uploadFile } from './media';
import { insertChurch } from './people';
import type { TestServer, TestUser } from './server';
import { createSetlist, itemOf, joinSetlist } from './setlists';
import { sing } from './singer';
import { pushRecords } from './sync';

export const LONG = {
  name: 'María Auxiliadora Fernández de Córdoba',
  friend: 'Bartolomeu Albuquerque Nascimento Filho',
  church: 'Comunidad Cristiana Manantial de Vida Eterna del Norte',
  song: 'Cuando amanezca sobre los montes cantaremos tu fidelidad',
  setlist: 'Vigilia de acción de gracias por el aniversario de la iglesia',
  text: 'Entramos suave, solo con el piano; la batería espera hasta el segundo coro.',
};
const VERSE = 'Cuando ama[Cmaj7/G]nezca sobre los [F#m7b5]montes canta[B7]remos tu fideli[Em]dad\n';

async function addMusic(server: TestServer, me: TestUser, friend: TestUser) {
  const song = ownSong(LONG.song, { artist: LONG.church, lyrics: VERSE.repeat(8) });
  await pushRecords(me, ownSongEntity, [song]);
  const { items } = await me.call(songCalls.search, { query: {} });
  await pushRecords(me, favoriteEntity, items.slice(0, 4).map(favoriteOf));

  const { setlist, device } = await createSetlist(server, me);
  await device.save(setlistEntity, [{ ...setlist, name: LONG.setlist, context: 'conference' }]);
  await device.save(setlistItemEntity, [
    itemOf(setlist.id, song, { position: 'Zz', key: 'Bb', capo: 3, note: LONG.text }),
  ]);
  await device.sync();
  await joinSetlist(setlist.id, me, friend);
  await joinSetlist((await createSetlist(server, friend)).setlistId, friend, me);

  const clip = await uploadFile(me, encodeWav(sing([60, 62, 64])), '/ai/harmonize');
  const status = async () => (await me.call(harmonizerCalls.read, { params: clip })).status;
  await expect.poll(status, { timeout: 60_000 }).toBe('done');
  await me.call(harmonizerCalls.save, { params: clip, body: { title: LONG.song } });
  return { song, setlist, clip };
}

async function addCommunity(server: TestServer, me: TestUser, friend: TestUser) {
  await Promise.all([community.follow(me, friend), community.follow(friend, me)]);
  await community.publishStory(friend);
  const post = await community.publish(me, { type: 'testimony', text: LONG.text });
  await community.comment(friend, post, LONG.text);

  const nuisance = await server.signUp({ displayName: LONG.friend });
  const reported = async () => {
    const target = community.targetOf('post', await community.publish(nuisance));
    await community.report(me, target);
    return target;
  };
  await community.decide(friend, 'hide', await reported());
  const [decision] = await community.notificationsOf(me);
  await reported();
  await community.restrict(me, 'block', await server.signUp({ displayName: LONG.friend }));
  return { post, decisionId: decision.refId };
}

async function addPastimes(me: TestUser, friend: TestUser) {
  const outline = { id: randomUUID(), title: LONG.song, passage: 'Juan 3:16', points: [LONG.text] };
  await pushRecords(me, outlineEntity, [outline]);
  await Promise.all([me, friend].map((player) => syncScores(player, 'sanctuary', [100, 120])));
  const host = await me.connect();
  const { code } = await host.send(triviaEvents.create, { difficulty: 'easy' });
  return { outline, roomCode: code };
}

/** A moderator with something on every screen, all of it under long names. */
export async function createBusyAccount(server: TestServer) {
  const church = await insertChurch(server.db, { name: LONG.church });
  const member = { churchId: church.id, role: 'moderator' } as const;
  const me = await server.signUp({ ...member, displayName: LONG.name });
  const friend = await server.signUp({ ...member, displayName: LONG.friend });
  return {
    me,
    friend,
    church,
    ...(await addMusic(server, me, friend)),
    ...(await addCommunity(server, me, friend)),
    ...(await addPastimes(me, friend)),
  };
}

export type BusyAccount = Awaited<ReturnType<typeof createBusyAccount>>;
