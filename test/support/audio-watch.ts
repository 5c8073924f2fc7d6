import type { Page } from '@playwright/test';

type Seen = { tracks: MediaStreamTrack[]; sounding: Set<AudioBufferSourceNode> };
type Watched = typeof window & { seenAudio: Seen };

/** Notes each microphone that a page opens and each sound that it plays. Call it before `goto`. */
export async function watchAudio(page: Page) {
  await page.addInitScript(() => {
    const seen: Seen = ((window as Watched).seenAudio = { tracks: [], sounding: new Set() });
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      seen.tracks.push(...stream.getTracks());
      return stream;
    };
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...times) {
      seen.sounding.add(this);
      this.addEventListener('ended', () => seen.sounding.delete(this));
      start.apply(this, times);
    };
  });

  return {
    /** Every microphone so far, as `live` or `ended`. */
    microphones: () =>
      page.evaluate(() => (window as Watched).seenAudio.tracks.map((track) => track.readyState)),
    unplugMicrophone: () =>
      page.evaluate(() =>
        (window as Watched).seenAudio.tracks.at(-1)?.dispatchEvent(new Event('ended')),
      ),
    /** What a call does to a browser's sound. */
    interruptSound: () =>
      page.evaluate(async () => {
        for (const { context } of (window as Watched).seenAudio.sounding)
          await (context as AudioContext).suspend();
      }),
    /** The opening seconds of whatever is playing. */
    sounds: (seconds: number) =>
      page.evaluate(
        (length) =>
          Array.from((window as Watched).seenAudio.sounding, ({ buffer }) => ({
            sampleRate: buffer!.sampleRate,
            samples: buffer!.getChannelData(0).slice(0, length * buffer!.sampleRate),
          })),
        seconds,
      ),
  };
}

/** Returns a way to ask what the page has sent and stored since this call. */
export async function watchOutput(page: Page) {
  const sent: string[] = [];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.enable');
  devtools.on('Network.webSocketFrameSent', ({ response }) => sent.push(response.payloadData));
  page.on('request', (request) => {
    const { protocol, pathname, search } = new URL(request.url());
    if (protocol !== 'blob:') sent.push(pathname + search + (request.postData() ?? ''));
  });

  // The estimate covers IndexedDB, caches and the origin's private files.
  const storedBytes = () =>
    page.evaluate(
      async () =>
        ((await navigator.storage.estimate()).usage ?? 0) +
        JSON.stringify([localStorage, sessionStorage]).length,
    );
  const before = await storedBytes();
  return async () => ({ sent, storedBytes: (await storedBytes()) - before });
}
