/** One book and its numbers, reduced to what the reference parser reads: "1 juan", "1:9-10". */
export type PlainReference = { book: string; numbers: string };

const ORDINALS = [
  /^(?:1(?: ?\.? ?(?:er[ao]?|r[ao]|[ao]))?|i|primer[ao]?|primeir[ao])[. ]+(?=[^\d. ])/,
  /^(?:2(?: ?\.? ?(?:n?d[ao]|[ao]))?|ii|segund[ao])[. ]+(?=[^\d. ])/,
  /^(?:3(?: ?\.? ?(?:er[ao]?|r[ao]|[ao]))?|iii|tercer[ao]?|terceir[ao])[. ]+(?=[^\d. ])/,
];

/** The words around a name in "el evangelio según San Juan" or "carta de Paulo aos Romanos". */
const TITLE_WORDS =
  /^(?:(?:el|la|los|del?|d[oa]s?|ao?s?|o|li[bv]ro|carta|ep[ií]stola|evangel[ih]o|seg[uú]n|ap[oó]stolo?|pablo|paulo|san|s[aã]o|sn?)[. ]+(?=[^\d. ]))+/;

// Each lookbehind tries a run of signs only from its start, which keeps the time linear.
const OUTER_SIGNS = /^[ ("«“[]+|(?<![ )"»”\].,;:-])[ )"»”\].,;:-]+$/g;
const VERSION_LABEL =
  /(?<![ (])[ (]+(?:rv[a-z]?[ -]?\d*(?: act)?|reina[ -]valera ?\d*|nvi|ntv|nvt|lbla|nbla|dhh|tla|ar[ac]|acf|naa|ntlh|web)$/;

const CHAPTER_WORD = /,? ?\b(?:cap[ií]tulos?|caps?)\.? ?(?:del? |do )?(?=\d)/g;
const VERSE_WORD =
  /(?<![, ])[, ]*(?:vers[ií]culos?|versos?|vers?|vv|vs|v)\.? ?(?:del? |do )?(?=\d)/g;
const RANGE_WORD = /(\d) ?(?:al?|ao|hasta(?: el)?|at[eé](?: o)?|-+) ?:?(?=\d)/g;
const AND_FOLLOWING = / ?(?:[ye] )?(?:ss|sigs?|siguientes|seguintes)$/;

/** The largest number that the parser reads. It ends a range at the last verse that exists. */
const PAST_THE_END = '999';

const LEADING_BOOK = /^([1-3]?[^\d]*[^\d .,:;-])[ .,:]*(?=\d)/;

function plainBook(words: string): string {
  const named = words.replace(/^(?:o )?evangelho segundo /, '').replace(TITLE_WORDS, '');
  const ordinal = ORDINALS.findIndex((pattern) => pattern.test(named));
  if (ordinal < 0) return named;
  return `${ordinal + 1} ${named.replace(ORDINALS[ordinal], '').replace(TITLE_WORDS, '')}`;
}

function plainNumbers(words: string): string {
  return words
    .replace(VERSE_WORD, ':')
    .replace(/(\d) d(?:el?|o) (?=\d)/g, '$1:')
    .replace(RANGE_WORD, '$1-')
    .replace(AND_FOLLOWING, `-${PAST_THE_END}`)
    .replace(/\d{4,}/g, PAST_THE_END)
    .replace(/(\d)[a-c]\b/g, '$1')
    .replace(/,? [ye][ :]/g, '&')
    .replace(/ ?([:.]) ?/g, '$1');
}

/** "1ra de Juan capítulo 1 versículos 9 al 10; Sal 23" gives two references. Null for other text. */
export function plainReferences(text: string): PlainReference[] | null {
  const cleaned = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/°/g, 'o')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(OUTER_SIGNS, '')
    .replace(VERSION_LABEL, '')
    .replace(/^(?:el |o )?cap[ií]tulo (\d+) del? (.+)/, '$2 $1')
    .replace(CHAPTER_WORD, ' ');

  const references: PlainReference[] = [];
  let rest = cleaned;
  while (rest) {
    const [lead = '', book] = LEADING_BOOK.exec(rest) ?? [];
    if (!book) return null;
    const tail = rest.slice(lead.length);
    const plain = references.length === 0 ? plainNumbers(tail) : tail;
    // The numbers end where a separator leads to the next book's name.
    const next = /[;,&] ?(?=(?:[1-3][. ]*)?[a-zà-ú])/.exec(plain);
    const numbers = plain.slice(0, next?.index);
    if (/[^\d :.,;&-]/.test(numbers)) return null;
    references.push({ book: plainBook(book.replace(/ vers?(?:[ií]culos?|os?)?$/, '')), numbers });
    rest = next ? plain.slice(next.index + next[0].length) : '';
  }
  return references.length ? references : null;
}

/** In "3,16.18" the comma parts chapter from verse and the point lists verses, unlike in "3.16,18". */
export function commaAsColon(numbers: string): string {
  return numbers
    .split(';')
    .map((group) =>
      /^ ?\d+ ?,[^:]*$/.test(group)
        ? group
            .replace(/ ?, ?/, ':')
            // "3,16-4,2" runs into a following chapter; "8,28-30,35" lists one more verse.
            .replace(/^( ?(\d+):(\d+)-(\d+)), ?/, (whole, range, chapter, verse, end) =>
              +end > +chapter && +end <= Math.max(+verse, +chapter + 2) ? `${range}:` : whole,
            )
            .replace(/\./g, ',')
        : group,
    )
    .join(';');
}
