import { type BandResponse, LEVEL_ENOUGH_DECIBELS } from './response';
import { MAX_BOOST_DECIBELS, MAX_EQ_DECIBELS } from '../rules/eq';

/** A dip is often a cancellation, which more power does not fill. */
const BOOSTED_SHARE = 0.5;

/** The whole decibels by which to move a band's fader, or null for a band in doubt. */
export function adviseBand({ decibels, doubt }: BandResponse): number | null {
  if (doubt) return null;
  if (Math.abs(decibels) < LEVEL_ENOUGH_DECIBELS) return 0;
  return decibels > 0
    ? -Math.min(MAX_EQ_DECIBELS, Math.round(decibels))
    : Math.min(MAX_BOOST_DECIBELS, Math.round(-decibels * BOOSTED_SHARE));
}

/** Each response's mean distance from level, in dB, over the bands that none of them doubts. */
export function unevenness(...responses: BandResponse[][]): number[] {
  return responses.map((response) => {
    const sure = response.filter((_, band) => responses.every((other) => !other[band].doubt));
    return sure.reduce((sum, { decibels }) => sum + Math.abs(decibels) / sure.length, 0);
  });
}
