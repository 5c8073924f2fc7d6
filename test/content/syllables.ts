import { foldText } from '@salterio/core/text/fold';

/**
 * How many syllables a Spanish or Portuguese text can be sung in. A singer may join neighbouring
 * vowels, also across words ("fuerte es"), or keep them apart.
 */
export function syllableRange(text: string) {
  const sounds = foldText(text)
    .replace(/([qg])u(?=[ei])/g, '$1')
    .replace(/y\b/g, 'i')
    .replace(/\bcom (?=[ao]\b)/g, 'co')
    .replace(/[h ]/g, '');
  return {
    fewest: sounds.match(/[aeiou]+/g)?.length ?? 0,
    most: sounds.match(/[aeiou]/g)?.length ?? 0,
  };
}

export function isSingableIn(text: string, syllables: number) {
  const { fewest, most } = syllableRange(text);
  return syllables >= fewest && syllables <= most;
}
