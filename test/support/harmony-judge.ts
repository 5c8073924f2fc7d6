import { midiOfHertz } from '@salterio/core/audio/frequency';
import { type Pcm, rootMeanSquare } from '@salterio/core/audio/pcm';
import { isInKey } from '@salterio/core/harmonizer/tonality';
import { type HarmonyVoice, VOICE_INTERVALS } from '@salterio/core/harmonizer/voices';
import type { Key } from '@salterio/core/music/key';
import { PitchDetector } from 'pitchy';

const WINDOW_SECONDS = 0.0464;
const HOP_SECONDS = 0.01;
/**
 * pitchy has no lowest pitch. At lags of almost the whole window it compares a handful of samples
 * and reports a perfect 22 Hz; a tail of zeros takes those chance peaks away.
 */
const ZERO_TAIL_SHARE = 1 / 16;
/** At its default of 0.9, pitchy reads a belted note with a strong second partial an octave high. */
const PEAK_THRESHOLD = 0.96;
const VOICED_CLARITY = 0.8;
/** 30 dB under the loudest frame. */
const VOICED_LEVEL = 10 ** (-30 / 20);
const [LOWEST_HERTZ, HIGHEST_HERTZ] = [65, 1100];

export type JudgedFrame = { seconds: number; midi: number; voiced: boolean };
export type Score = { frames: number; atInterval: number; inKey: number };

/** The pitch every 10 ms, by pitchy, which shares no code with the harmonizer. */
export function judgePitch({ samples, sampleRate }: Pcm): JudgedFrame[] {
  const length = Math.round(WINDOW_SECONDS * sampleRate);
  const hop = HOP_SECONDS * sampleRate;
  const window = new Float32Array(Math.round(length * (1 + ZERO_TAIL_SHARE)));
  const detector = PitchDetector.forFloat32Array(window.length);
  detector.clarityThreshold = PEAK_THRESHOLD;

  const frames = Array.from({ length: Math.floor((samples.length - length) / hop) }, (_, index) => {
    const start = Math.round(index * hop);
    window.set(samples.subarray(start, start + length));
    const [hertz, clarity] = detector.findPitch(window, sampleRate);
    return { hertz, clarity, level: rootMeanSquare(window) };
  });
  const floor = VOICED_LEVEL * Math.max(...frames.map(({ level }) => level));
  return frames.map(({ hertz, clarity, level }, index) => ({
    seconds: index * HOP_SECONDS + WINDOW_SECONDS / 2,
    midi: midiOfHertz(hertz),
    voiced:
      clarity >= VOICED_CLARITY &&
      level >= floor &&
      hertz >= LOWEST_HERTZ &&
      hertz <= HIGHEST_HERTZ,
  }));
}

/** Scores every frame that is voiced in the input. One with no pitch in the output is wrong. */
export function scoreVoice(
  sung: JudgedFrame[],
  made: JudgedFrame[],
  { voice, key, tuningCents }: { voice: HarmonyVoice; key: Key; tuningCents: number },
): Score {
  const pairs = sung.flatMap(({ midi, voiced }, frame) =>
    voiced ? [{ from: midi, to: made[frame]?.midi }] : [],
  );
  return {
    frames: pairs.length,
    atInterval: pairs.filter(({ from, to }) =>
      VOICE_INTERVALS[voice].some((interval) => Math.abs(to - from - interval) <= 0.5),
    ).length,
    inKey: pairs.filter(({ to }) => isInKey(Math.round(to - tuningCents / 100), key)).length,
  };
}
