const TAB_STOP = 8;

const LINE_BREAK = /\r+\n|[\r\v\f\u0085\u2028\u2029]/g;
const ODD_SPACE = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const TERMINAL_COLOUR = /\x1b\[[\d;]{0,20}m/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** One kind of line break and of space, composed accents, and nothing that cannot be seen. */
export function cleanText(text: string): string {
  return text
    .replace(/\r{3,}/g, '\n\n')
    .replace(LINE_BREAK, '\n')
    .replace(ODD_SPACE, ' ')
    .replace(TERMINAL_COLOUR, '')
    .replace(INVISIBLE, '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : ''))
    .replace(/([\u0300-\u036f]{4})[\u0300-\u036f]+/g, '$1')
    .normalize();
}

export function expandTabs(line: string): string {
  if (!line.includes('\t')) return line;
  return line
    .split('\t')
    .reduce((left, right) => left + ' '.repeat(TAB_STOP - (left.length % TAB_STOP)) + right);
}

const CHAT_STAMP =
  /^(?:\[\d[\d/.:, -]{8,22}(?:[ap]\.? ?m\.?[\d/, ]{0,12})?\]|\d{1,2}\/[\d/:, ]{8,18}(?:[ap]\.? ?m\.? )?-) [^:]{1,40}: /i;
export const startsMessage = (line: string) => CHAT_STAMP.test(line);

const MARKUP = /```\w*$|```|`|<\/?(?:b|i|u|pre|strong|span)(?: [^<>]{0,80})?>|\[\/?(?:ch|tab)\]/g;
const EMPHASIS = /(^|[ (])(\*\*?|__?)([^\s*_](?:[^*_]{0,200}[^\s*_])?)\2(?=$|[ ):,])/g;

/** A line without what a chat or a web page wrapped it in: its stamp, *bold*, _italics_, tags. */
export function stripMarkup(line: string): string {
  if (!/[*_`<]|^\[?\d|(?:ch|tab)\]/.test(line)) return line;
  return line.replace(CHAT_STAMP, '').replace(MARKUP, '').replace(EMPHASIS, '$1$3');
}

/** A chart forwarded by mail has every line quoted. */
export function unquote(lines: string[]): string[] {
  const quoted = lines.every((line) => line === '' || line[0] === '>');
  return quoted ? lines.map((line) => line.replace(/^>+ ?/, '')) : lines;
}

// Rules, frames, bullets, arrows, musical signs and emoji.
const ORNAMENT = /[\s*_#=~+|<>•·–—\u2190-\u266c\u2670-\u2bff\ud800-\udfff\ufe0f\u200d-]/;

/** "*** 🎵 Título ***" without its ornaments. A sharp sign after a letter is none. */
export function undecorated(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && ORNAMENT.test(text[start])) start++;
  while (end > start && ORNAMENT.test(text[end - 1])) end--;
  return text.slice(start, end > start && text[end] === '#' ? end + 1 : end);
}
