import type { Token } from './chord-line';
import type { StatedField } from './field-line';
import type { Directive, SectionKind, Segment } from '../model';

/** `alone` chords are played with no words, whatever follows them. */
export type ChordRow = { kind: 'chords'; text: string; tokens: Token[]; alone: boolean };

/** What one line of a file is, judged before its neighbours are known. */
export type Row =
  | ChordRow
  /** Words, with their indent, or a title. */
  | { kind: 'text'; text: string }
  | { kind: 'inline'; segments: Segment[] }
  | { kind: 'comment'; text: string }
  | { kind: 'tab'; text: string }
  | { kind: 'label'; label: string; section: SectionKind; text: string }
  /** ChordPro's `{start_of_…}`, `{end_of_…}` and `{chorus}`. */
  | { kind: 'start'; label: string; section: SectionKind }
  | { kind: 'end' }
  | { kind: 'recall'; label: string }
  | ({ kind: 'field'; text?: string } & StatedField)
  | ({ kind: 'directive' } & Directive)
  /** A site's name between rules, and the heading of a list of chords. */
  | { kind: 'banner' }
  | { kind: 'legend' }
  | { kind: 'blank' };

export const BLANK: Row = { kind: 'blank' };

export const hasChords = (row: Row) =>
  row.kind === 'chords' || (row.kind === 'inline' && row.segments.some(({ chord }) => chord));

export const standsOver = (row: Row | undefined) => row?.kind === 'chords' && !row.alone;
