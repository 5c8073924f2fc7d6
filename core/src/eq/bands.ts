/** The octave bands, by the names printed on a mixer. */
export const BAND_HERTZ = [31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000, 16000] as const;

/** Each band's power in dB under full scale; null for one above what the sample rate can hold. */
export type BandLevels = (number | null)[];

export const SILENT_DECIBELS = -120;

export const decibelsOf = (power: number) =>
  Math.max(SILENT_DECIBELS, 10 * Math.log10(Math.max(0, power)));
export const powerOf = (decibels: number) => 10 ** (decibels / 10);

/** Half an octave to either side of the band's exact centre, which its name rounds. */
export function bandEdges(band: number): [lowHertz: number, highHertz: number] {
  const centre = 1000 * 2 ** (band - BAND_HERTZ.indexOf(1000));
  return [centre / Math.SQRT2, centre * Math.SQRT2];
}

/** From 125 Hz to 8 kHz, where a phone's microphone is about level. */
export const isMiddleBand = (band: number) => BAND_HERTZ[band] >= 125 && BAND_HERTZ[band] <= 8000;
