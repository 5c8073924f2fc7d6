const CAPITALS = /(?<!\p{L})(?!ALEPH)(?:\p{Lu} )*\p{Lu}{2,}(?: \p{Lu}+)*(?!\p{L})/u;

const capitalised = (word: string) => word[0].toUpperCase() + word.slice(1);

/**
 * Returns a function that lowers the capitals opening a chapter: "Y LLAMÓ Jehová" gives
 * "Y llamó Jehová". A word keeps its initial if `verses` mostly give it one in mid-sentence.
 */
export function createCapitalsLowerer(verses: string[]): (opening: string) => string {
  const lowerCaseLead = new Map<string, number>();
  for (const [word] of verses.join('\n').matchAll(/(?<=[\p{Ll},] )\p{L}\p{Ll}*(?!\p{L})/gu)) {
    const lower = word.toLowerCase();
    lowerCaseLead.set(lower, (lowerCaseLead.get(lower) ?? 0) + (word === lower ? 1 : -1));
  }
  const isName = (word: string) => (lowerCaseLead.get(word) ?? 0) < 0;

  return (opening) =>
    opening.replace(CAPITALS, (run) =>
      run
        .toLowerCase()
        .split(' ')
        .map((word, index) => (index === 0 || isName(word) ? capitalised(word) : word))
        .join(' '),
    );
}
