import type { Chart, SectionKind } from '../chart/model';

// Spanish and Portuguese agree on these initials: puente and ponte, final, sección and seção.
const LETTERS: Record<SectionKind, string> = {
  intro: 'I',
  verse: 'V',
  prechorus: 'PC',
  chorus: 'C',
  bridge: 'P',
  interlude: 'IN',
  ending: 'F',
  part: 'S',
};

/** The index of each section by its code: V1, C, V2, C2. A recalled chorus is no new section. */
export function sectionCodes({ sections }: Pick<Chart, 'sections'>): Map<string, number> {
  const codes = new Map<string, number>();
  const counts = new Map<SectionKind, number>();
  sections.forEach(({ kind, recalled, lines }, index) => {
    if (recalled || lines.length === 0) return;
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    codes.set(LETTERS[kind] + (kind === 'verse' || count > 1 ? count : ''), index);
  });
  return codes;
}

/** The chart as the band plays it. Codes that an edit of the song left behind are skipped. */
export function inSectionOrder(chart: Chart, order: readonly string[]): Chart {
  const codes = sectionCodes(chart);
  const sections = order.flatMap((code) => {
    const index = codes.get(code);
    if (index === undefined) return [];
    const section = chart.sections[index];
    // A verse without a label is numbered by its place, which is about to change.
    return section.kind === 'verse' && !section.label ? { ...section, label: code } : section;
  });
  return sections.length > 0 ? { ...chart, sections } : chart;
}
