import type { OutlineDraft, OutlineText } from '../contracts/sermons';
import { MAX_OUTLINE_POINTS } from '../rules/sermons';

export const writtenPoints = ({ points }: Pick<OutlineText, 'points'>) =>
  points.map((point) => point.trim()).filter(Boolean);

export const isBlankOutline = (outline: OutlineText) =>
  !outline.title.trim() && !outline.passage.trim() && !writtenPoints(outline).length;

/** Adds a draft after what the preacher wrote. Their title, if they gave one, stays. */
export function withDraft(
  outline: OutlineText,
  draft: Pick<OutlineDraft, 'title' | 'points'>,
): OutlineText {
  return {
    title: outline.title.trim() ? outline.title : draft.title,
    passage: outline.passage,
    points: [...writtenPoints(outline), ...draft.points].slice(0, MAX_OUTLINE_POINTS),
  };
}

/** An outline as a message. `quotation` is the passage's text, when it is at hand. */
export function outlineAsText(outline: OutlineText, quotation?: string): string {
  const points = writtenPoints(outline).map((point, index) => `${index + 1}. ${point}`);
  return [outline.title.trim(), quotation ?? outline.passage.trim(), ...points]
    .filter(Boolean)
    .join('\n\n');
}
