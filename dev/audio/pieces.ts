import type { Pcm } from '@salterio/core/audio/pcm';

const PIECES_PER_SECOND = 20;

/** Cuts audio as the phone's microphone delivers it. `seconds` is the end of each piece. */
export function* microphonePieces({ samples, sampleRate }: Pcm) {
  for (let piece = 1, start = 0; start < samples.length; piece++) {
    const end = Math.min(samples.length, Math.floor((piece * sampleRate) / PIECES_PER_SECOND));
    yield { samples: samples.subarray(start, end), seconds: Number((end / sampleRate).toFixed(3)) };
    start = end;
  }
}
