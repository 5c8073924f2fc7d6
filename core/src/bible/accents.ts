/** Words that had an accent in 1909 and have none under the Academy's rules of 2010. */
const NOW_PLAIN = new Set([
  ...'á é ó ú'.split(' '),
  ...'fué fuí dió dí vió ví pié piés tí hé há crió crié guió fió fiéis sión'.split(' '),
  ...'éste ésta éstos éstas ése ésa ésos ésas sólo'.split(' '),
  ...'aquél aquélla aquéllo aquéllos aquéllas'.split(' '),
]);

/** Verb forms whose stressed i, in hiatus, went unmarked: "oir", "creiste". */
const UNMARKED_HIATUS = /^(o|re|cre|ca|pose)i(?=(?:r|d|mos|ste|steis)$)/;

/** "Destruído", "concluímos": ui is now always a diphthong. */
const MARKED_DIPHTHONG = /uí(?:d[ao]s?|mos|ste|steis)$/;

/** "Llamóle", "pondrélos": a verb with one pronoun joined to it now follows the general rule. */
const JOINED_PRONOUN = /(?:[áéó]|[^aeo]í)[ns]?(?:me|te|se|nos|l[aeo]s?)$|[áéó]os$/;

const withoutMark = (text: string, mark: RegExp) =>
  text.normalize('NFD').replace(mark, '').normalize('NFC');

function modernWord(word: string): string {
  const lower = word.toLowerCase();
  const hiatus = UNMARKED_HIATUS.exec(lower);
  if (hiatus) {
    const at = hiatus[1].length;
    return word.slice(0, at) + (word[at] === 'I' ? 'Í' : 'í') + word.slice(at + 1);
  }
  const losesAccent =
    NOW_PLAIN.has(lower) ||
    MARKED_DIPHTHONG.test(lower) ||
    (JOINED_PRONOUN.test(lower) && lower !== 'cuáles');
  return losesAccent ? withoutMark(word, /\u0301/g) : word;
}

/** "Fué á Sichêm, y dióle" gives "Fue a Sichem, y diole". No letter changes, only its marks. */
export function modernAccents(text: string): string {
  return withoutMark(text, /\u0302/g).replace(/[a-záéíóúüñ]+/gi, modernWord);
}
