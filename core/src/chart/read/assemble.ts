import { alignSegments, instrumentalSegments } from './align';
import { type Draft, emptyDraft } from './draft';
import type { StatedField } from './field-line';
import { leadingKey, setField } from './fields';
import type { Row } from './rows';
import { semitonesBetween } from '../../music/key';
import { MAX_RECALLED_SEGMENTS } from '../../rules/chart';
import { hasWords } from '../lyrics';
import type { Line, Section, SectionKind, Segment } from '../model';
import { isSung } from '../section-names';

const isSungLine = (line: Line) => line.kind === 'lyrics' && hasWords(line.segments);

const sizeOf = ({ lines }: Section) =>
  lines.reduce((sum, line) => sum + (line.kind === 'lyrics' ? line.segments.length : 1), 0);

/** Gathers lines into sections. */
class Assembly {
  readonly draft = emptyDraft();
  private section: Section | null = null;
  /** Between `{start_of_…}` and `{end_of_…}`, where an empty line ends nothing. */
  private enclosed = false;
  private afterBlank = false;
  /** Comments that belong to whatever comes right after them. */
  private comments: string[] = [];
  /** A chart that labels its first stanza labels every section, so its other stanzas go on one. */
  private labelsStanzas: boolean | null = null;
  /** Labels whose lines once followed at once. Alone, such a label says "sing that again". */
  private readonly tightLabels = new Set<string>();
  private readonly choruses = new Map<string, Section>();
  private readonly unnamed = new Set<Section>();
  private sectionHasWords = false;
  private recallsLeft = MAX_RECALLED_SEGMENTS;

  private open(kind: SectionKind, label: string): Section {
    this.afterBlank = false;
    this.sectionHasWords = false;
    this.section = { kind, label, lines: [], directives: [] };
    this.draft.sections.push(this.section);
    return this.section;
  }

  begin(kind: SectionKind, label: string, enclosed: boolean) {
    if (this.draft.sections.length === 0) this.settleComments();
    const named = enclosed && !this.enclosed ? this.section : null;
    // `{c: Coro}` then `{soc}` is one section.
    const isSame =
      named && (named.kind === kind || !this.afterBlank) && (!label || label === named.label);
    if (!isSame || named.lines.length > 0) this.open(kind, label);
    else if (kind === 'chorus') named.kind = kind;
    this.enclosed = enclosed;
  }

  close() {
    this.settleComments();
    this.section = null;
    this.enclosed = false;
  }

  blank() {
    this.settleComments();
    this.afterBlank = true;
  }

  comment(text: string) {
    if (this.section && (this.enclosed || !this.afterBlank)) this.add({ kind: 'comment', text });
    else this.comments.push(text);
  }

  /** Comments that nothing followed go to the section before them, or else to the song. */
  private settleComments() {
    if (this.comments.length === 0) return;
    let last = this.draft.sections.at(-1);
    if (last?.recalled) last = this.open('part', '');
    for (const text of this.comments.splice(0)) {
      if (last) last.lines.push({ kind: 'comment', text });
      else this.draft.directives.push({ name: 'comment', value: text });
    }
  }

  private continues(section: Section, line: Line): boolean {
    if (this.enclosed) return true;
    const startsSinging = !this.sectionHasWords && section.lines.length > 0 && isSungLine(line);
    if (startsSinging && section.kind === 'intro') return false;
    if (!this.afterBlank) return true;
    if (section.lines.every(({ kind }) => kind === 'comment')) {
      return !this.tightLabels.has(section.label.toLowerCase());
    }
    if (!section.label) return false;
    if (!isSung(section.kind) && !this.sectionHasWords) return !startsSinging;
    const isNumbered = line.kind === 'lyrics' && /^\d+[.)-]/.test(line.segments[0].lyric);
    return !isNumbered && this.labelsStanzas !== false;
  }

  add(line: Line) {
    let section = this.section;
    if (!section || !this.continues(section, line)) {
      section = this.open('verse', '');
      this.unnamed.add(section);
    }
    const { lines, label, kind } = section;
    if (this.afterBlank && lines.length > 0) lines.push({ kind: 'gap' });
    if (!this.afterBlank && lines.length === 0 && line.kind === 'lyrics') {
      this.tightLabels.add(label.toLowerCase());
    }
    if (this.comments.length > 0) {
      for (const text of this.comments.splice(0)) lines.push({ kind: 'comment', text });
    }
    lines.push(line);
    this.afterBlank = false;

    if (kind === 'chorus') this.choruses.set(label, section).set('', section);
    if (!this.sectionHasWords && isSungLine(line)) {
      this.sectionHasWords = true;
      if (kind === 'verse' && label) this.labelsStanzas = true;
      this.labelsStanzas ??= label !== '' && kind !== 'chorus';
    }
  }

  sing(segments: Segment[]) {
    if (segments.length > 0) this.add({ kind: 'lyrics', segments });
  }

  recall(label: string) {
    const chorus = this.choruses.get(label) ?? this.choruses.get('');
    this.close();
    if (chorus && this.recallsLeft > 0) this.recallsLeft -= sizeOf(chorus);
    if (!chorus || this.recallsLeft <= 0) this.open('chorus', label);
    else this.draft.sections.push({ ...chorus, label: label || chorus.label, recalled: true });
  }

  directive(name: string, value: string) {
    const section = this.enclosed || !this.afterBlank ? this.section : null;
    (section ?? this.draft).directives.push({ name, value });
  }

  field({ field, value }: StatedField) {
    const { key, sections } = this.draft;
    const newKey = field === 'key' && sections.length > 0 && leadingKey(value);
    if (!key || !newKey) return setField(this.draft, field, value);
    // As a distance from the first key, a modulation stays true in every transposition.
    const semitones = semitonesBetween(key, newKey);
    if (semitones) this.comment(semitones > 0 ? `↑ +${semitones}` : `↓ ${semitones}`);
  }

  finish(): Draft {
    this.close();
    for (const section of this.unnamed) {
      if (section.lines.some(isSungLine)) continue;
      section.kind = section === this.draft.sections[0] ? 'intro' : 'interlude';
    }
    return this.draft;
  }
}

/** Builds a song from its rows, joining each chord line to the words under it. */
export function assemble(rows: Row[]): Draft {
  const song = new Assembly();
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    switch (row.kind) {
      case 'inline':
        song.sing(row.segments);
        break;
      case 'chords': {
        const below: Row | undefined = rows[at + 1];
        const isOverWords = !row.alone && below?.kind === 'text';
        song.sing(
          isOverWords ? alignSegments(row.tokens, below.text) : instrumentalSegments(row.tokens),
        );
        if (isOverWords) at++;
        break;
      }
      case 'text':
        song.sing([{ chord: null, lyric: row.text.trim() }]);
        break;
      case 'tab':
        song.add(row);
        break;
      case 'comment':
        song.comment(row.text);
        break;
      case 'label':
      case 'start':
        song.begin(row.section, row.label, row.kind === 'start');
        break;
      case 'end':
        song.close();
        break;
      case 'recall':
        song.recall(row.label);
        break;
      case 'field':
        song.field(row);
        break;
      case 'directive':
        song.directive(row.name, row.value);
        break;
      default:
        song.blank();
    }
  }
  return song.finish();
}
