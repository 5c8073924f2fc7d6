import type { Language } from '../contracts/common';
import type { SongCategory } from '../contracts/songs';
import type { Chord } from '../music/chord';
import type { Key } from '../music/key';

/** A chord and the words sung from it to the next. Words before the first chord have none. */
export type Segment = {
  chord: Chord | null;
  /** Stands where a chord would: `x2`, a bar line, or a chord that cannot be read. */
  mark?: string;
  lyric: string;
};

/** An instrumental line is a `lyrics` line whose segments have only spaces for words. */
export type Line =
  | { kind: 'lyrics'; segments: Segment[] }
  | { kind: 'comment' | 'tab'; text: string }
  | { kind: 'gap' };

export const SECTION_KINDS = [
  'intro',
  'verse',
  'prechorus',
  'chorus',
  'bridge',
  'interlude',
  'ending',
  'part',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** A ChordPro directive that the model has no field for, such as `{x_melody: …}`. */
export type Directive = { name: string; value: string };

export type Section = {
  kind: SectionKind;
  /** As written, without decoration; empty when the chart gives none. */
  label: string;
  lines: Line[];
  directives: Directive[];
  /** A `{chorus}`: its lines and directives are those of the chorus that it recalls. */
  recalled?: true;
};

export const CREDIT_NAMES = [
  'subtitle',
  'originalTitle',
  'lyricist',
  'translator',
  'composer',
  'arranger',
  'tune',
  'metre',
  'album',
  'year',
  'copyright',
  'ccli',
  'source',
] as const;
export type CreditName = (typeof CREDIT_NAMES)[number];

export type Chart = {
  /** Empty when unknown, as are `artist` and `time`. */
  title: string;
  artist: string;
  /** The key of the chords, which as read are always the sounding ones. */
  key: Key;
  /** The capo that the chart's author suggests, or 0. It does not affect the chords. */
  capo: number;
  language: Language;
  category: SongCategory | null;
  /** Beats per minute. */
  tempo: number | null;
  /** `3/4`. */
  time: string;
  themes: string[];
  credits: Partial<Record<CreditName, string>>;
  directives: Directive[];
  sections: Section[];
};
