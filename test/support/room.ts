import type { Pcm } from '@salterio/core/audio/pcm';
import { seededRandom } from '@salterio/core/random';

/** A bell filter, as on a parametric equalizer. */
export type Bell = { hertz: number; decibels: number; q: number };

/** Boomy, hollow in the middle and harsh. */
export const BOOMY_ROOM: Bell[] = [
  { hertz: 125, decibels: 9, q: 1.4 },
  { hertz: 1000, decibels: -8, q: 2 },
  { hertz: 8000, decibels: 6, q: 2 },
];

function coefficientsOf({ hertz, decibels, q }: Bell, sampleRate: number) {
  const gain = 10 ** (decibels / 40);
  const angle = (2 * Math.PI * hertz) / sampleRate;
  const [width, middle] = [Math.sin(angle) / (2 * q), -2 * Math.cos(angle)];
  return {
    zeros: [1 + width * gain, middle, 1 - width * gain],
    poles: [1 + width / gain, middle, 1 - width / gain],
  };
}

export function throughBells({ samples, sampleRate }: Pcm, bells: Bell[]): Pcm {
  const out = Float32Array.from(samples);
  for (const bell of bells) {
    const { zeros: b, poles: a } = coefficientsOf(bell, sampleRate);
    let [x1, x2, y1, y2] = [0, 0, 0, 0];
    for (let i = 0; i < out.length; i++) {
      const y = (b[0] * out[i] + b[1] * x1 + b[2] * x2 - a[1] * y1 - a[2] * y2) / a[0];
      x2 = x1;
      x1 = out[i];
      y2 = y1;
      out[i] = y1 = y;
    }
  }
  return { samples: out, sampleRate };
}

/** Each octave's gain in dB, from the filters' equations, against the median of 125 Hz to 8 kHz. */
export function trueResponse(bells: Bell[], sampleRate: number): number[] {
  const powerAt = (hertz: number, taps: number[]) =>
    [Math.cos, Math.sin]
      .map((wave) =>
        taps.reduce((sum, tap, n) => sum + tap * wave((2 * Math.PI * n * hertz) / sampleRate), 0),
      )
      .reduce((sum, part) => sum + part ** 2, 0);
  const gainAt = (hertz: number) =>
    bells
      .map((bell) => coefficientsOf(bell, sampleRate))
      .reduce(
        (gain, { zeros, poles }) => (gain * powerAt(hertz, zeros)) / powerAt(hertz, poles),
        1,
      );

  const gains = Array.from({ length: 10 }, (_, band) => {
    const audible = Array.from(
      { length: 100 },
      (__, step) => 31.25 * 2 ** (band - 0.495 + step / 100),
    ).filter((hertz) => hertz < 20_000);
    return 10 * Math.log10(audible.reduce((sum, hertz) => sum + gainAt(hertz), 0) / audible.length);
  });
  const median = gains.slice(2, 9).sort((a, b) => a - b)[3];
  return gains.map((gain) => gain - median);
}

export function looped({ samples, sampleRate }: Pcm, seconds: number, gain = 1): Pcm {
  const out = new Float32Array(Math.round(seconds * sampleRate));
  for (let i = 0; i < out.length; i++) out[i] = samples[i % samples.length] * gain;
  return { samples: out, sampleRate };
}

/** A faint hiss, and then the sound. */
export function afterQuiet(seconds: number, { samples, sampleRate }: Pcm): Pcm {
  const random = seededRandom(5);
  const start = seconds * sampleRate;
  const out = new Float32Array(start + samples.length);
  for (let i = 0; i < start; i++) out[i] = 0.002 * (random() - 0.5);
  out.set(samples, start);
  return { samples: out, sampleRate };
}
