import type { Hearing } from './band-meter';
import {
  BAND_HERTZ,
  type BandLevels,
  decibelsOf,
  isMiddleBand,
  powerOf,
  SILENT_DECIBELS,
} from './bands';
import { MIN_SIGNAL_DECIBELS } from '../rules/eq';

export type SignalProblem = 'clipping' | 'noSignal';

/** Why a band gets no advice. */
export type BandDoubt = 'roomNoise' | 'microphone';

/** `decibels` is how far the band stands above the room's typical band. */
export type BandResponse = { decibels: number; doubt: BandDoubt | null };

/** A phone that gates its microphone reports a quiet room as perfect silence, which none is. */
const QUIETEST_ROOM_DECIBELS = -100;
const MIN_HEARD_MIDDLE_BANDS = 4;
/** A fall this steep toward either end is a filter's slope, which begins in the band before it. */
const ROLL_OFF_DECIBELS = 12;

function heardBands(levels: BandLevels, quiet: BandLevels): boolean[] {
  return levels.map((level, band) => {
    const noise = Math.max(QUIETEST_ROOM_DECIBELS, quiet[band] ?? SILENT_DECIBELS);
    return level !== null && level - noise >= MIN_SIGNAL_DECIBELS;
  });
}

export function findProblem({ levels, clipped }: Hearing, quiet: BandLevels): SignalProblem | null {
  if (clipped) return 'clipping';
  const heard = heardBands(levels, quiet).filter((isHeard, band) => isHeard && isMiddleBand(band));
  return heard.length < MIN_HEARD_MIDDLE_BANDS ? 'noSignal' : null;
}

/** Levels against the median of the middle bands. Of two medians it takes the lower, for cuts. */
function againstTypical(levels: number[], heard: boolean[]): number[] {
  const middle = levels.filter((_, band) => heard[band] && isMiddleBand(band));
  const typical = middle.sort((a, b) => a - b)[(middle.length - 1) >> 1] ?? 0;
  return levels.map((level) => level - typical);
}

function isBeyondMicrophone(response: number[], band: number): boolean {
  if (!isMiddleBand(band)) return true;
  const outer = [band - 1, band + 1].find((neighbour) => !isMiddleBand(neighbour));
  return outer !== undefined && response[band] - response[outer] >= ROLL_OFF_DECIBELS;
}

/** A difference smaller than this is within what moving the phone by a step changes. */
export const LEVEL_ENOUGH_DECIBELS = 1.5;

/**
 * The room's response, from one or more positions. The quiet room's power is taken out of each, and
 * each is levelled before averaging, so that a seat near a loudspeaker counts no more than another.
 */
export function roomResponse(positions: BandLevels[], quiet: BandLevels): BandResponse[] {
  const places = positions.map((levels) => {
    const heard = heardBands(levels, quiet);
    const signal = levels.map((level, band) =>
      decibelsOf(powerOf(level ?? SILENT_DECIBELS) - powerOf(quiet[band] ?? SILENT_DECIBELS)),
    );
    return { heard, shape: againstTypical(signal, heard) };
  });
  const heard = BAND_HERTZ.map(
    (_, band) => places.filter((place) => place.heard[band]).length > places.length / 2,
  );
  const summed = BAND_HERTZ.map((_, band) =>
    decibelsOf(places.reduce((sum, { shape }) => sum + powerOf(shape[band]), 0)),
  );
  const response = againstTypical(summed, heard).map((level) => Math.round(level * 10) / 10);

  function doubtOf(band: number): BandDoubt | null {
    if (positions.some((levels) => levels[band] === null)) return 'microphone';
    if (!heard[band]) return 'roomNoise';
    // A microphone loses the ends of the range, so an excess there is real and a lack may not be.
    const lacking = response[band] <= -LEVEL_ENOUGH_DECIBELS;
    return lacking && isBeyondMicrophone(response, band) ? 'microphone' : null;
  }
  return response.map((decibels, band) => ({ decibels, doubt: doubtOf(band) }));
}
