import { SLIDE_CHARACTERS } from '../rules/cast';

/** How many characters from an even split it is worth going, to break after each mark. */
const BREAK_WORTH: Record<string, number> = {
  '.': 70,
  '?': 70,
  '!': 70,
  ';': 55,
  ':': 55,
  ',': 35,
};
const LINE_BREAK_WORTH = 90;

function firstBreak(text: string): number {
  const even = text.length / Math.ceil(text.length / SLIDE_CHARACTERS);
  // A word longer than a slide is cut, though never inside a surrogate pair.
  let best = SLIDE_CHARACTERS - (/[\udc00-\udfff]/.test(text[SLIDE_CHARACTERS]) ? 1 : 0);
  let bestScore = -Infinity;
  for (let at = 1; at <= SLIDE_CHARACTERS; at++) {
    if (text[at] !== ' ' && text[at] !== '\n') continue;
    const worth = text[at] === '\n' ? LINE_BREAK_WORTH : (BREAK_WORTH[text[at - 1]] ?? 0);
    const score = worth - Math.abs(at - even);
    if (score > bestScore) [best, bestScore] = [at, score];
  }
  return best;
}

/** Splits prose into parts of about equal length that each fit a slide, at a pause if one is near. */
export function splitText(text: string): string[] {
  const parts: string[] = [];
  let rest = text.trim().replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
  while (rest.length > SLIDE_CHARACTERS) {
    const at = firstBreak(rest);
    parts.push(rest.slice(0, at).trim());
    rest = rest.slice(at).trim();
  }
  return rest ? [...parts, rest] : parts;
}
