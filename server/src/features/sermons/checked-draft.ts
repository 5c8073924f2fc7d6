import { findCitations } from '@salterio/core/bible/citations';
import { formatPassage } from '@salterio/core/bible/passage';
import type { ReferenceReader } from '@salterio/core/bible/references';
import type { Language } from '@salterio/core/contracts/common';
import { MAX_DRAFT_POINT_REFERENCES } from '@salterio/core/rules/sermons';

import type { ModelDraft } from './prompt';

/** Closes the gaps that a removed reference leaves: "fe (; Juan 1:1) ." and "fe ()". */
const closeGaps = (text: string) =>
  text
    .replace(/\([ ,;]+/g, '(')
    .replace(/[ ,;]+\)/g, ')')
    .replace(/\(\)/g, '')
    .replace(/ +(?=[ ,;.])/g, '')
    .trim();

/** A model's draft as an outline's title and points, without the references that do not exist. */
export function checkedDraft(draft: ModelDraft, reader: ReferenceReader, language: Language) {
  let droppedReferences = 0;

  function checkedProse(prose: string): string {
    let kept = prose;
    for (const { text, index, reading } of findCitations(prose, reader, language).reverse()) {
      if (reading.kind === 'passage') continue;
      kept = kept.slice(0, index) + kept.slice(index + text.length);
      droppedReferences++;
    }
    return kept === prose ? prose : closeGaps(kept);
  }

  const title = checkedProse(draft.title);
  const points = draft.points.flatMap(({ text, references }) => {
    const prose = checkedProse(text);
    const ranges = references.flatMap((reference) => {
      const reading = reader.read(reference, language);
      if (reading.kind === 'passage') return prose.includes(reference) ? [] : reading.ranges;
      droppedReferences++;
      return [];
    });
    const cited = formatPassage(ranges.slice(0, MAX_DRAFT_POINT_REFERENCES), language);
    return prose ? [cited ? `${prose} (${cited})` : prose] : [];
  });
  return { title, points, droppedReferences };
}
