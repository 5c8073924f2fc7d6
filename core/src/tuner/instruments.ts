import { parsePitches, type Pitch } from './pitch';

export type TuningName =
  | ('standard' | 'dropD' | 'dadgad' | 'openG' | 'openD' | 'openE' | 'halfDown' | 'wholeDown')
  | ('fiveString' | 'sixString' | 'lowG' | 'natural' | 'colombian' | 'venezuelan' | 'puertoRican')
  | ('inA' | 'inBFlat' | 'inC' | 'inD' | 'soprano' | 'alto' | 'tenor' | 'baritone' | 'bass')
  | ('pedal' | 'folk');

export type Tuning = {
  name: TuningName;
  /** In the order they lie on the instrument. A unison course is one entry and an octave two. */
  strings: Pitch[];
  /** The range, at concert pitch. */
  lowest: Pitch;
  highest: Pitch;
  /** How many semitones above its sound the part is written. */
  transposition: number;
};

function strung(highest: string, tunings: Partial<Record<TuningName, string>>): Tuning[] {
  return Object.entries(tunings).map(([name, text]) => {
    const strings = parsePitches(text);
    const lowest = strings.reduce((a, b) => (b.midi < a.midi ? b : a));
    return {
      name: name as TuningName,
      strings,
      lowest,
      highest: parsePitches(highest)[0],
      transposition: 0,
    };
  });
}

function ranged(name: TuningName, range: string, transposition = 0): Tuning {
  const [lowest, highest] = parsePitches(range);
  return { name, strings: [], lowest, highest, transposition };
}

/** Each instrument's tunings or kinds, the usual one first. */
export const INSTRUMENTS = {
  guitar: strung('E6', {
    standard: 'E2 A2 D3 G3 B3 E4',
    dropD: 'D2 A2 D3 G3 B3 E4',
    dadgad: 'D2 A2 D3 G3 A3 D4',
    openG: 'D2 G2 D3 G3 B3 D4',
    openD: 'D2 A2 D3 F#3 A3 D4',
    openE: 'E2 B2 E3 G#3 B3 E4',
    halfDown: 'Eb2 Ab2 Db3 Gb3 Bb3 Eb4',
    wholeDown: 'D2 G2 C3 F3 A3 D4',
  }),
  bass: strung('C5', {
    standard: 'E1 A1 D2 G2',
    fiveString: 'B0 E1 A1 D2 G2',
    sixString: 'B0 E1 A1 D2 G2 C3',
    dropD: 'D1 A1 D2 G2',
    halfDown: 'Eb1 Ab1 Db2 Gb2',
  }),
  ukulele: strung('E6', {
    standard: 'G4 C4 E4 A4',
    lowG: 'G3 C4 E4 A4',
    inD: 'A4 D4 F#4 B4',
    baritone: 'D3 G3 B3 E4',
  }),
  tiple: strung('E6', {
    colombian: 'D3 D4 G3 G4 B3 E4',
    inBFlat: 'C3 C4 F3 F4 A3 D4',
    puertoRican: 'E3 A3 D4 G4 C5',
  }),
  cuatro: strung('E6', { venezuelan: 'A3 D4 F#4 B3', puertoRican: 'B2 B3 E3 E4 A3 D4 G4' }),
  cavaquinho: strung('B6', { standard: 'D4 G4 B4 D5', natural: 'D4 G4 B4 E5' }),
  mandolin: strung('E7', { standard: 'G3 D4 A4 E5' }),
  violin: strung('A7', { standard: 'G3 D4 A4 E5', fiveString: 'C3 G3 D4 A4 E5' }),
  viola: strung('E6', { standard: 'C3 G3 D4 A4' }),
  cello: strung('C6', { standard: 'C2 G2 D3 A3' }),
  trumpet: [ranged('inBFlat', 'E3 C6', 2), ranged('inC', 'F#3 D6')],
  trombone: [ranged('tenor', 'E2 F5'), ranged('bass', 'Bb1 Bb4')],
  saxophone: [
    ranged('alto', 'Db3 A5', 9),
    ranged('tenor', 'Ab2 E5', 14),
    ranged('soprano', 'Ab3 E6', 2),
    ranged('baritone', 'C2 A4', 21),
  ],
  flute: [ranged('inC', 'B3 D7')],
  clarinet: [ranged('inBFlat', 'D3 Bb6', 2), ranged('inA', 'C#3 A6', 3)],
  piano: [ranged('standard', 'A0 C8')],
  accordion: [ranged('standard', 'E1 A6')],
  harp: [ranged('folk', 'G1 C7'), ranged('pedal', 'B0 G#7')],
};

export type Instrument = keyof typeof INSTRUMENTS;

export const INSTRUMENT_NAMES = Object.keys(INSTRUMENTS) as Instrument[];
