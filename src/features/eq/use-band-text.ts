import { BAND_HERTZ } from '@salterio/core/eq/bands';

import { useLanguage } from '@/lib/preferences';

/** Frequencies and decibels, as the user's language writes numbers. */
export function useBandText() {
  const { format } = new Intl.NumberFormat(useLanguage(), { maximumFractionDigits: 1 });
  const named = (band: number, hertzUnit: string, kilohertzUnit: string) =>
    BAND_HERTZ[band] < 1000
      ? format(BAND_HERTZ[band]) + hertzUnit
      : format(BAND_HERTZ[band] / 1000) + kilohertzUnit;
  return {
    number: format,
    /** `1k`, as under a fader. */
    short: (band: number) => named(band, '', 'k'),
    full: (band: number) => named(band, ' Hz', ' kHz'),
    signed: (value: number) => ['−', '', '+'][Math.sign(value) + 1] + format(Math.abs(value)),
  };
}
