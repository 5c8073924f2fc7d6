import { type Melody, parseMelody } from './notation';
import type { Chart, Section } from '../chart/model';

export type SectionMelody = { sectionIndex: number; melody: Melody };

const MELODY_DIRECTIVE = 'x_melody';

export const melodyTextOf = ({ directives }: Section) =>
  directives.find(({ name }) => name === MELODY_DIRECTIVE)?.value;

/** The sections that state a melody, in order. A recalled chorus is not heard twice. */
export function sectionMelodies({ sections }: Chart): SectionMelody[] {
  return sections.flatMap((section, sectionIndex) => {
    const text = section.recalled ? undefined : melodyTextOf(section);
    const melody = text ? parseMelody(text) : null;
    return melody ? [{ sectionIndex, melody }] : [];
  });
}
