import { type Key, transposeKey } from '../music/key';

export const READINGS = ['guitar', 'concert', 'bFlat', 'eFlat'] as const;
/** The terms in which a player reads the band's sounding key. */
export type Reading = (typeof READINGS)[number];

const WRITTEN_ABOVE: Record<Reading, number> = { guitar: 0, concert: 0, bFlat: 2, eFlat: 9 };

export const usualReading = (instrument: string | undefined): Reading =>
  instrument === 'guitar' ? 'guitar' : 'concert';

/** The key and capo to draw a chart with. Nobody but a guitarist sees capo shapes. */
export const viewFor = (reading: Reading, soundingKey: Key, capo: number) => ({
  key: transposeKey(soundingKey, WRITTEN_ABOVE[reading]),
  capo: reading === 'guitar' ? capo : 0,
});
