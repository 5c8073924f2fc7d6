import { mediaCalls } from '@salterio/core/contracts/media';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, UPLOADS_PER_DAY } from '@salterio/core/rules/media';
import { HOUR_MS } from '@salterio/core/time';
import { sessions } from '@salterio/server/features/accounts/tables';
import { setAvatar } from '@salterio/server/features/media/avatars';
import { sweepMediaJob } from '@salterio/server/features/media/feature';
import { attachMedia, releaseMedia } from '@salterio/server/features/media/files';
import { eq } from 'drizzle-orm';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  SAMPLE_LOCATION,
  samplePhoto,
  sampleVideo,
  storedFiles,
  uploadFile,
} from '../support/media';
import { startTestServer } from '../support/server';

const hidden = new Set();
const album = { name: 'album', kinds: ['image'], shows: async ({ id }) => !hidden.has(id) };

const server = await startTestServer({ extraFeatures: [{ mediaHolders: [album] }] });
afterAll(() => server.stop());
afterEach(() => server.clock.reset());

const [ana, beto] = [await server.signUp(), await server.signUp()];
const photo = await samplePhoto();

const read = ({ http }, url, headers = {}) =>
  http.get(url, { responseType: 'arraybuffer', headers });
const statusOf = async (viewer, url) => (await read(viewer, url)).status;
const attach = ({ id }, { user }) => attachMedia(server.db, album, { id, ownerId: user.id });
const expectDeleted = ({ id }) =>
  expect.poll(() => storedFiles(server), { timeout: 30_000 }).not.toContain(id);

describe('an upload', () => {
  test('of a photo is turned upright, made smaller and loses its location', async () => {
    const original = await samplePhoto({ width: 4000, height: 3000, orientation: 6 });
    expect(original.includes(SAMPLE_LOCATION)).toBe(true);

    const stored = await uploadFile(ana, original);
    const { data, headers } = await read(ana, stored.url);
    expect(stored).toMatchObject({ kind: 'image', width: 1440, height: 1920 });
    expect(headers['content-type']).toBe('image/webp');
    expect((await sharp(data).metadata()).exif).toBeUndefined();
    expect(data.includes(SAMPLE_LOCATION)).toBe(false);
  });

  test.each(['mp4', 'webm'])('of %s loses its location and serves ranges', async (container) => {
    const original = await sampleVideo({ seconds: 60, container });
    expect(original.includes(SAMPLE_LOCATION)).toBe(true);

    const stored = await uploadFile(ana, original);
    const whole = await read(ana, stored.url);
    const part = await read(ana, stored.url, { range: 'bytes=100-199' });
    expect(stored).toMatchObject({ kind: 'video', width: 180, height: 320, seconds: 60 });
    expect(whole.headers['content-type']).toBe(`video/${container}`);
    expect(whole.data.includes(SAMPLE_LOCATION)).toBe(false);
    expect(part.status).toBe(206);
    expect(part.data).toEqual(whole.data.subarray(100, 200));
    expect((await read(ana, stored.url, { range: 'bytes=99999999-' })).status).toBe(416);
  });

  test.each([
    ['nothing', async () => Buffer.alloc(0), 'media-unsupported'],
    ['a web page', async () => Buffer.from('<html><script>1</script></html>'), 'media-unsupported'],
    ['a drawing', async () => Buffer.from('<svg width="9" height="9"></svg>'), 'media-unsupported'],
    ['half a photo', async () => photo.subarray(0, photo.length / 2), 'media-unsupported'],
    [
      'the start of a video',
      async () => (await sampleVideo({ container: 'mp4' })).subarray(0, 200),
      'media-unsupported',
    ],
    ['a heavy photo', async () => Buffer.concat([photo], MAX_IMAGE_BYTES + 1), 'image-too-large'],
    ['a long video', () => sampleVideo({ seconds: 61 }), 'video-too-long'],
  ])('of %s is refused and leaves no file', async (_, make, code) => {
    const before = await storedFiles(server);
    await expect(uploadFile(ana, await make())).rejects.toMatchObject({ code });
    expect(await storedFiles(server)).toEqual(before);
  });

  const HEAD = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
  const postForm = (body) =>
    ana.http.post('/media', body, {
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
    });

  test('over the limit is refused even when it does not state its length', async () => {
    const pieces = [HEAD, Buffer.alloc(MAX_VIDEO_BYTES + 1), '\r\n--x--\r\n'];
    expect((await postForm(Readable.from(pieces))).data.code).toBe('video-too-large');
  });

  test('needs a whole form and an account in good standing', async () => {
    expect((await ana.http.post('/media', {})).status).toBe(400);
    expect((await postForm(`${HEAD}cut short`)).status).toBe(400);
    await expect(uploadFile(server.anonymous, photo)).rejects.toMatchObject({ status: 401 });
    const suspended = await server.signUp({ suspended: true });
    await expect(uploadFile(suspended, photo)).rejects.toMatchObject({ code: 'suspended' });
  });

  test("past the day's allowance is refused", async () => {
    const eager = await server.signUp();
    const tiny = await samplePhoto({ width: 8, height: 8 });
    const tries = await Promise.allSettled(
      Array.from({ length: UPLOADS_PER_DAY + 2 }, () => uploadFile(eager, tiny)),
    );
    const codes = tries.flatMap((result) => result.reason?.code ?? []);
    expect(codes).toEqual(['media-allowance', 'media-allowance']);
  });
});

describe('a file', () => {
  test("is its owner's alone until attached, and then follows its content", async () => {
    const stored = await uploadFile(ana, photo);
    expect([await statusOf(ana, stored.url), await statusOf(beto, stored.url)]).toEqual([200, 404]);

    await attach(stored, ana);
    expect(await statusOf(beto, stored.url)).toBe(200);
    expect(await statusOf(server.anonymous, stored.url)).toBe(401);

    hidden.add(stored.id);
    expect(await statusOf(beto, stored.url)).toBe(404);

    hidden.clear();
    await releaseMedia(server.db, [stored.id, null]);
    expect(await statusOf(ana, stored.url)).toBe(404);
    await expectDeleted(stored);
  });

  test('attaches once, for its owner, to content that takes its kind', async () => {
    const [image, video] = [
      await uploadFile(ana, photo),
      await uploadFile(ana, await sampleVideo()),
    ];
    const missing = { code: 'media-missing' };
    await expect(attach(image, beto)).rejects.toMatchObject(missing);
    await expect(attach(video, ana)).rejects.toMatchObject(missing);
    expect(await attach(image, ana)).toEqual(image);
    await expect(attach(image, ana)).rejects.toMatchObject(missing);
  });

  test('opens by a link only while the link, the content and the session last', async () => {
    const viewer = await server.signUp();
    const stored = await attach(await uploadFile(ana, photo), ana);
    const other = await attach(await uploadFile(ana, photo), ana);
    const { url } = await viewer.call(mediaCalls.link, { params: { id: stored.id } });
    const open = (address = url) => statusOf(server.anonymous, address);

    expect(await open()).toBe(200);
    expect(await open(url.replace(stored.id, other.id))).toBe(401);
    hidden.add(stored.id);
    expect(await open()).toBe(404);
    hidden.clear();
    server.clock.advance(2 * HOUR_MS);
    expect(await open()).toBe(401);
    server.clock.reset();
    await server.db.delete(sessions).where(eq(sessions.userId, viewer.user.id));
    expect(await open()).toBe(401);
  });

  test('that nothing attaches is swept after a day', async () => {
    const [loose, used] = [await uploadFile(ana, photo), await uploadFile(ana, photo)];
    await attach(used, ana);

    server.clock.advance(23 * HOUR_MS);
    await sweepMediaJob.run(server.context);
    expect(await statusOf(ana, loose.url)).toBe(200);

    server.clock.advance(2 * HOUR_MS);
    await sweepMediaJob.run(server.context);
    await expectDeleted(loose);
    expect(await statusOf(ana, used.url)).toBe(200);
  });

  test('that was an avatar goes when another replaces it', async () => {
    const [first, second] = [await uploadFile(ana, photo), await uploadFile(ana, photo)];
    await setAvatar(server.db, ana.user.id, first.id);
    await setAvatar(server.db, ana.user.id, second.id);
    expect(await setAvatar(server.db, ana.user.id, second.id)).toBe(second.url);
    await expectDeleted(first);
    expect(await statusOf(beto, second.url)).toBe(200);
  });

  test("goes with its owner's account", async () => {
    const leaving = await server.signUp();
    const stored = await attach(await uploadFile(leaving, photo), leaving);
    expect((await leaving.http.delete('/me')).status).toBe(200);
    expect(await statusOf(beto, stored.url)).toBe(404);
    await expectDeleted(stored);
  });
});
