import { favoriteEntity, ownSongEntity } from '@salterio/core/contracts/library';
import { replacing } from '@salterio/core/library/collision';
import { DAY_MS } from '@salterio/core/time';
import { storeSongs } from '@salterio/server/features/songs/store';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { createMemoryStore } from '../fakes/text-store';
import { catalogSong, favoriteOf, ownSong } from '../support/library';
import { seedOr } from '../support/seed';
import { startTestServer } from '../support/server';
import { openDevice, transportOf } from '../support/sync';

const CLOCK_ERRORS_MS = [0, DAY_MS, -DAY_MS];

// True time moves a second with each step, so the order of the steps says which edit is later.
let trueTime = Date.now();
const server = await startTestServer({ services: { clock: { now: () => new Date(trueTime) } } });
afterAll(() => server.stop());

const catalog = [catalogSong('Primera'), catalogSong('Segunda')];
await storeSongs(server.db, catalog);

class PowerCut extends Error {}

/** A phone with a wrong clock, a network that misbehaves on demand and a battery that can die. */
async function createPhone(user, clockErrorMs, lateRequests) {
  const send = transportOf(user);
  let network = 'good';
  let writesLeft = Infinity;

  const mortal = (store) => {
    const guarded =
      (write) =>
      async (...args) => {
        if (writesLeft-- <= 0) throw new PowerCut();
        await write(...args);
      };
    return { ...store, write: guarded(store.write), remove: guarded(store.remove) };
  };
  const options = {
    queueStore: mortal(createMemoryStore()),
    fileStore: mortal(createMemoryStore()),
    now: () => trueTime + clockErrorMs,
    async transport(request) {
      if (network === 'request lost') return null;
      if (network === 'captive portal') return { status: 200, body: '<html>Wi-Fi</html>' };
      if (network === 'doubled') return (await Promise.all([send(request), send(request)]))[1];
      const answer = await send(request);
      if (network === 'repeated later') lateRequests.push(() => send(request));
      return network === 'response lost' ? null : answer;
    },
  };

  const phone = {
    engine: await openDevice(user, options),
    /** Runs `act`. With `cutAfter`, the app dies at that write, and starts again either way. */
    async run(act, { over = 'good', cutAfter = null }) {
      network = over;
      writesLeft = cutAfter ?? Infinity;
      await act(phone.engine).catch((error) => expect(error).toBeInstanceOf(PowerCut));
      writesLeft = Infinity;
      if (cutAfter !== null) phone.engine = await openDevice(user, options);
    },
  };
  return phone;
}

const on = { phone: fc.nat(2), cutAfter: fc.option(fc.nat(6), { freq: 2 }) };
const networks = ['request lost', 'response lost', 'captive portal', 'doubled', 'repeated later'];
const step = (weight, kind, parts) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...on, ...parts }),
});
const steps = fc.array(
  fc.oneof(
    step(5, 'edit', { target: fc.nat(1) }),
    step(1, 'delete', { target: fc.nat(1) }),
    step(3, 'favorite', { target: fc.nat(1) }),
    step(3, 'sync', { over: fc.constant('good') }),
    step(3, 'sync', { over: fc.constantFrom(...networks) }),
    step(1, 'late request', {}),
  ),
  { minLength: 1, maxLength: 45, size: 'max' },
);

const wordsOf = (song) => song.chordPro.match(/edición \d+/)[0];

async function contentsOf(engine) {
  const byId = (a, b) => a.id.localeCompare(b.id);
  const ids = engine.list(ownSongEntity).map(({ id }) => id);
  const songs = await Promise.all(ids.map((id) => engine.readWhole(ownSongEntity, id)));
  return { songs: songs.sort(byId), favorites: engine.list(favoriteEntity).toSorted(byId) };
}

async function play(script) {
  const user = await server.signUp();
  const lateRequests = [];
  const phones = await Promise.all(
    CLOCK_ERRORS_MS.map((ms) => createPhone(user, ms, lateRequests)),
  );
  const songIds = [randomUUID(), randomUUID()];
  /** What the phones stored, in true order. */
  const history = [];

  for (const [at, { kind, target, ...how }] of script.entries()) {
    trueTime += 1000;
    const phone = phones[how.phone];
    const id = kind === 'favorite' ? catalog[target].id : songIds[target];
    const before = await phone.engine.readWhole(ownSongEntity, id);
    const wasFavorite = !!phone.engine.get(favoriteEntity, id);
    const words = `edición ${at}`;
    const edited = ownSong('Canto', {
      id,
      lyrics: words,
      replaces: before ? replacing(before) : [],
    });
    const acts = {
      edit: (engine) => engine.save(ownSongEntity, [edited]),
      delete: (engine) => engine.remove(ownSongEntity, [id]),
      favorite: (engine) =>
        wasFavorite
          ? engine.remove(favoriteEntity, [id])
          : engine.save(favoriteEntity, [favoriteOf(catalog[target])]),
      sync: (engine) => engine.sync(),
      'late request': async () => lateRequests.shift()?.(),
    };
    const queued = new Set(phone.engine.changes().map((change) => change.id));
    await phone.run(acts[kind], how);
    if (phone.engine.changes().some((change) => !queued.has(change.id))) {
      history.push({ at, kind, id, words, replaced: before && wordsOf(before), wasFavorite });
    }
  }

  for (const phone of [...phones, ...phones]) {
    await phone.run(async (engine) => expect(await engine.sync()).toBe('synced'), {});
    await lateRequests.shift()?.();
  }
  const newPhone = await openDevice(user);
  await newPhone.sync();
  return { history, engines: [newPhone, ...phones.map(({ engine }) => engine)] };
}

test('three devices converge, and lose nothing but what a later edit replaced', async () => {
  const property = fc.asyncProperty(steps, async (script) => {
    const { history, engines } = await play(script);
    const { songs, favorites } = await contentsOf(engines[0]);
    for (const engine of engines) {
      expect(await contentsOf(engine)).toEqual({ songs, favorites });
      expect(engine.changes()).toEqual([]);
    }

    for (const last of new Map(history.map((entry) => [entry.id, entry])).values()) {
      const song = songs.find(({ id }) => id === last.id);
      if (last.kind === 'edit') expect(wordsOf(song)).toBe(last.words);
      else if (last.kind === 'delete') expect(song).toBeUndefined();
      else expect(favorites.some(({ id }) => id === last.id)).toBe(!last.wasFavorite);
    }

    const kept = songs.map(wordsOf);
    expect(new Set(kept).size, 'a change was applied twice').toBe(kept.length);
    for (const edit of history.filter(({ kind }) => kind === 'edit')) {
      const later = history.filter(({ at, id }) => at > edit.at && id === edit.id);
      const replaced = later.some((next) => next.kind === 'delete' || next.replaced === edit.words);
      if (!replaced) expect(kept).toContain(edit.words);
    }
  });
  await fc.assert(property, { seed: seedOr(20270107), numRuns: 60 });
}, 240_000);
