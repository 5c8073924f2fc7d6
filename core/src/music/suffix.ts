import { memoize } from './memo';

/** A chord's tones in semitones above its root. */
export type Quality = {
  /** 4 or 3; 5 or 2 when suspended; null in a power chord. */
  third: number | null;
  fifth: number | null;
  seventh: number | null;
  added: number[];
  /** Tones that a bare `9` or `11` brings along everywhere but in Brazil, where C9 is Cadd9. */
  implied: number[];
  /** Where Brazil reads the signs otherwise: there C7+9 is Cmaj9, and elsewhere C7(#9). */
  inBrazil?: Quality;
};

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export const raiseDigits = (digits: string) =>
  digits.replace(/\d/g, (digit) => SUPERSCRIPTS[Number(digit)]);

export const lowerDigits = (text: string) =>
  text.replace(/[⁰¹²³⁴-⁹]/g, (digit) => String(SUPERSCRIPTS.indexOf(digit)));

/** Every spelling of a sign, rewritten in order to the one that `STEPS` reads. */
const SPELLINGS: [RegExp, string][] = [
  [/[–−]/g, '-'],
  [/ma[iyj]or|maj|ma(?=\d)/gi, 'M'],
  [/[Δ∆△^]7?/g, 'M7'],
  [/omit|no(?=[35])/gi, '!'],
  [/dim|dis(?:m)?|[°º˚]/gi, 'o'],
  [/^7o$/, 'o7'],
  [/au[gm]/gi, '&'],
  [/menor|minor|min|mi(?=\d)|^-/gi, 'm'],
  [/sus/gi, 's'],
  [/alt/gi, '(#5)'],
  [/add?|agr/gi, 'a'],
  [/Ø/g, 'ø'],
  [/♯/g, '#'],
  [/♭/g, 'b'],
  // A sign between two numbers goes with the first when the second has its own, as in `7+11+`, or
  // when the other reading would name a tone that is there anyway, as in `5+9` and `m7+9`.
  [/(?:7\+|(?:9|11)[+-])(?=(?:5|9|11|13)[+-](?!\d))/g, '$&/'],
  [/(?<![#b+-])5[+-](?=\d)|^m7\+(?=9)/g, '$&/'],
];

/** Signs that go with the number before them in Brazil, and with the next one elsewhere. */
const BRAZILIAN_SIGNS = /7\+(?=9|11)|(?<=[7(/])9[+-](?=11|13)/g;

const DEGREES: Record<string, number> = { 2: 2, 3: 4, 4: 5, 5: 7, 6: 9, 9: 2, 11: 5, 13: 9 };

function alter(quality: Quality, degree: string, sign: string) {
  const tone = DEGREES[degree] + ('#+&'.includes(sign) ? 1 : -1);
  if (degree === '5') quality.fifth = tone;
  else quality.added.push(tone);
}

function extend(quality: Quality, degree: string) {
  quality.added.push(DEGREES[degree]);
  if (degree === '13') quality.seventh ??= 10;
  else quality.implied.push(10, 2);
}

type Step = [RegExp, (quality: Quality, match: RegExpExecArray, before: string) => unknown];

/** The first step that matches takes the next piece of the suffix. */
const STEPS: Step[] = [
  [/^(?:M7|7M|7\+(?!5|9|11))/, (q) => (q.seventh = 11)],
  [/^M(9|11|13)/, (q, m) => ((q.seventh = 11), q.added.push(2, DEGREES[m[1]]))],
  [/^7/, (q, _, before) => (q.seventh = before.startsWith('o') ? 9 : 10)],
  [/^s(?:2|9)/, (q) => (q.third === 5 ? q.added.push(2) : (q.third = 2))],
  [/^s4?/, (q, m) => (q.third !== 2 ? (q.third = 5) : m[0] === 's4' && q.added.push(5))],
  [/^a\(?(2|4|6|9|11|13)/, (q, m) => q.added.push(DEGREES[m[1]])],
  [/^a?([#b+-])(2|4|5|6|9|11|13)/, (q, m) => alter(q, m[2], m[1])],
  [/^(4|5|6|9|11|13)([#b+&-])(?![1569])/, (q, m) => alter(q, m[1], m[2])],
  [/^[+&]5?/, (q) => (q.fifth = 8)],
  [/^!3/, (q) => (q.third === 3 || q.third === 4) && (q.third = null)],
  [/^!5/, (q) => (q.fifth = null)],
  [/^4/, (q) => (q.third === 4 ? (q.third = 5) : q.added.push(5))],
  [/^2/, (q, _, before) => (before === '' ? (q.third = 2) : q.added.push(2))],
  [/^5/, (q, _, before) => before === '' && (q.third = null)],
  [
    /^(6|9|11|13)M?(?!7)|^(6|9)/,
    (q, m, before) => {
      const degree = m[1] ?? m[2];
      if (degree !== '6' && (before === '' || before === 'm')) extend(q, degree);
      else q.added.push(DEGREES[degree]);
    },
  ],
  [/^(?:[(,/.](?!$)|\))/, () => {}],
];

const TRIADS: Record<string, Partial<Quality>> = {
  m: { third: 3 },
  M: {},
  o: { third: 3, fifth: 6 },
  ø: { third: 3, fifth: 6, seventh: 10 },
};

const BALANCED = /^[^()]*(?:\([^()]+\)[^()]*)*$/;
const REPEATED_SIGN = /([^1])\1/;

function readSteps(text: string): Quality | null {
  const triad = /^(?:[moø]|M(?!7|9|11|13))/.exec(text)?.[0] ?? '';
  const quality: Quality = { third: 4, fifth: 7, seventh: null, added: [], implied: [] };
  Object.assign(quality, TRIADS[triad]);

  for (let at = triad.length; at < text.length;) {
    const rest = text.slice(at);
    const step = STEPS.find(([pattern]) => pattern.test(rest));
    const match = step?.[0].exec(rest);
    if (!step || !match) return null;
    step[1](quality, match, text.slice(0, at));
    at += match[0].length;
  }
  if (quality.seventh !== null || quality.added.includes(9)) quality.implied = [];
  return quality;
}

/** What follows a chord's root, such as `m7(5-)`, `7M` or `sus4`; null if it is no such thing. */
export const parseSuffix = memoize<Quality>((suffix) => {
  if (!BALANCED.test(suffix) || /[!&]|^s$/.test(suffix)) return null;
  // Players finger the ring as the four-note chord, and `dim` as the triad.
  let text = lowerDigits(suffix).replace(/^[°º˚]$/, '°7');
  for (const [spelling, sign] of SPELLINGS) text = text.replace(spelling, sign);
  if (REPEATED_SIGN.test(text)) return null;

  const quality = readSteps(text);
  const asInBrazil = text.replace(BRAZILIAN_SIGNS, '$&/');
  const inBrazil = asInBrazil === text ? null : readSteps(asInBrazil);
  return quality && inBrazil ? { ...quality, inBrazil } : quality;
});
