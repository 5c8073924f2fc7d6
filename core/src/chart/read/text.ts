import { type Draft, emptyDraft } from './draft';
import { fieldNamed, setField } from './fields';
import { inlineSegments } from './inline';
import { type Section, SECTION_KINDS, type SectionKind } from '../model';
import { sectionKind } from '../section-names';

const SHORT: Record<string, string> = { soc: 'chorus', sov: 'verse', sob: 'bridge' };

export function readTextDrafts(text: string): Draft[] {
  let draft = emptyDraft();
  const drafts = [draft];
  let section: Section | null = null;
  let enclosed = false;
  const open = (kind: SectionKind, label: string) => {
    const opened: Section = { kind, label, lines: [], directives: [] };
    draft.sections.push(opened);
    return opened;
  };
  for (const line of text.split('\n').map((raw) => raw.trim())) {
    const match = /^\{([\w-]+)[:\s]*(.*)\}$/.exec(line.replace(/^\{meta: */, '{'));
    if (!match) {
      if (!line && !enclosed) section = null;
      if (!line || line[0] === '#') continue;
      section ??= open('verse', '');
      section.lines.push({ kind: 'lyrics', segments: inlineSegments(line) });
      continue;
    }
    const [name, value] = [match[1], match[2].trim()];
    const field = fieldNamed(name);
    const started = SHORT[name] ?? /^start_of_(.+)/.exec(name)?.[1];
    if (started) {
      const kind = SECTION_KINDS.find((known) => known === started);
      section = open(kind ?? sectionKind(value) ?? 'part', value);
      enclosed = true;
    } else if (/^(?:end_of_|eo.$)/.test(name)) [section, enclosed] = [null, false];
    else if (name === 'new_song') drafts.push((draft = emptyDraft()));
    else if (name === 'chorus') {
      const chorus = draft.sections.findLast(({ kind }) => kind === 'chorus');
      if (chorus) draft.sections.push({ ...chorus, recalled: true });
      section = null;
    } else if (name === 'c' || name === 'comment') {
      (section ??= open('verse', '')).lines.push({ kind: 'comment', text: value });
    } else if (field) setField(draft, field, value);
    else (section ?? draft).directives.push({ name, value });
  }
  return drafts;
}
