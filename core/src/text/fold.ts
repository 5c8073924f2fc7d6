/** Text as every search compares it: "¡Señor, Señor!" becomes "senor senor". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9\u00df-\u00f6\u00f8-\u024f\u0370-\u1fff]+/g, ' ')
    .trim();
}

export function foldedWords(text: string): string[] {
  const folded = foldText(text);
  return folded ? folded.split(' ') : [];
}
