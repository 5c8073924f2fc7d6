/** Tells versions of a text apart, by two 32-bit multiplicative hashes. It guards no secret. */
export function fingerprintOf(text: string): string {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    first = Math.imul(first ^ unit, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ unit, 0x735a2d97);
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}
