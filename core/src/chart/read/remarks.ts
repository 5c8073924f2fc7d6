import { hasChords, type Row, standsOver } from './rows';
import { foldText } from '../../text/fold';

const anyOf = (...phrases: string[]) => new RegExp(`\\b(?:${phrases.join('|')})\\b`);

/** What people say about a chart, and no song says. */
const TALK = anyOf(
  // Greetings, farewells and plans.
  '^(?:hola|ola|oi|e ai|fala|que tal|buen[ao]s (?:dias|tardes|noches)|bo[am] (?:dia|tarde|noite)|bendiciones|(?:a )?paz(?: do senhor)?)' +
    ' (?:a )?(?:todos|amigos|herman[oa]s|hnos|chic[oa]s|muchachos|equip[oe]|gente|grupo|irmaos|galera|pessoal)',
  '^(?:galera|pessoal|saludos|abracos?$|valeu(?:$| galera| pessoal))|salu2|vlw|flw|dlb|dtb',
  'espero (?:que )?(?:les|gostem|ajude|curtam|te guste|te sirva|l[ao] disfruten)|^espero ter ajudado',
  '(?:aqui|ahi|aca) (?:les (?:dejo|va|traigo)|esta la (?:cancion|letra))|les (?:paso|mando|comparto|envio) (?:la|el|los|esta)',
  'segue (?:a|o) (?:cifra|musica|letra|louvor|hino)|[cq]ualqui?er (?:duda|duvida|correc\\w+|erro|error|consulta)',
  'votar|voten|votem|coment(?:en|em|arios)|ensa[yi]o|ensa[yi]ar|e ?mail|mi correo|youtube|instagram|facebook|whatsapp|twitter',
  '(?:saque|sacada|tirei|tirada) de (?:oido|ouvido)|facil de tocar|es[st]a (?:cancion|alabanza|musica) (?:es|e) (?:muy|muito)',
  '^(?:que )?d(?:ios|eus) (?:l[eo]s bendiga|abencoe)(?: a todos| herman[oa]s)?$|^atte|^atentamente|^bendiciones$',
  'es[st]a (?:es la|e a) (?:\\w+ ){1,3}(?:domingo|sabado|culto)$|nos vemos (?:a las|as) \\d\\w*',
  '^(?:muchas |muito )?(?:gracias|obrigad[oa]) (?:herman[oa]s?|hn[oa]s?|irmao?s?|pessoal|gente)$|^ok(?: \\w+)?$',
  'enjoy|please rate|tabbed|thanks for|corrections|my first',
  // Legal notices.
  'rights reserved|(?:derechos|direitos) reservados|used by permission|usad[oa] co[nm] permis\w+|songselect',
  // How to play.
  'transcri\\w+|(?:es[st]a|minha|primeira) cifra|cifrad[oa] por|tablaturas?|(?:the|same) chords',
  '(?:estos|mismos|mesmos) acordes|acordes (?:son|sao|estan|estao|se rep\\w+)|(?:mismas|mesmas) notas',
  'rasgue\\w+|rasguido|arpegi\\w+|dedilhado|palhetada|strum\\w*|hammer on|pull off|slide|vibrato|tuning|trastes?|cejilla|capo|capotraste',
  'semito\\w+|(?:medio|meio|un|um) to(?:no|m) (?:arriba|abajo|acima|abaixo|mas)|se toca (?:con|igual|asi|tod[oa])',
  '^(?:sube|sobe|subir|modula|cambia|cambio|muda)(?: (?:de|el|o) to(?:no|m))?(?: (?:a|para|pra) (?:do|re|mi|fa|sol|la|si|[a-g])b?m?| (?:de|el|o) to(?:no|m))$',
  'igual (?:que|a|ao|al) (?:la |el |a |o )?(?:primei?r\\w*|estrof\\w+|verso|intro|coro|refrao)',
);

/** In parentheses and on a line of its own, any of these makes a cue for the band. */
const CUE = anyOf(
  'repit\\w+|repet\\w+|\\w+ ve[cz]es$|\\d ?\\w{0,2} vez|^ultima vez|coro|refrao|estribillo|intro|estrof[ae]|verso',
  '^(?:solo |so )?(?:todos|mujeres|mulheres|hombres|homens|ninos|criancas|solista|congrega\\w+|voces|vozes|voz)$',
  '^(?:mas |mais )?(?:suave|lento|rapido|fuerte|forte|pausa|corte|silencio|hablado|falado|unisono|unissono)$',
  'a ?capp?ell?a|piano|teclado|guitarra|violao|bateria|banda|modula\\w*|s[uo]be \\w+ to(?:no|m)',
);

/** "Duration: 4:10". "Música:" and "Tema:" are the heading's to judge. */
const NAMED_VALUE = /^\s*(?!m[uú]sica|tema)[^\s:]+(?: [^\s:]+){0,2} ?: *\S/i;

/** "* = one strum", OnSong's "*drums enter", and a line of a tablature's key: "| b  Bend". */
const FOOTNOTE = /^(?:\*+(?: ?[=:]|[^\s*])[^*]*$|\| \S{1,3} {1,3}[A-Z][a-z])/;

/** Prose runs to the margin, far past the song's own lines. */
const PROSE = { minLength: 56, timesSungLine: 1.6, minGreetingWords: 8 };

function isRemark(text: string, amongFields: boolean): boolean {
  if (FOOTNOTE.test(text) || (amongFields && NAMED_VALUE.test(text))) return true;
  const folded = foldText(text);
  return TALK.test(folded) || (/^\s*\([^()]*\)$/.test(text) && CUE.test(folded));
}

function longestSungLine(rows: Row[]): number {
  const longest = rows.reduce(
    (most, row, at) =>
      row.kind === 'text' && standsOver(rows[at - 1]) ? Math.max(most, row.text.length) : most,
    0,
  );
  return longest || Infinity;
}

/** A sentence alone at the very top, with a shorter line after it to be the title. */
function greetsBeforeTitle(rows: Row[], at: number, text: string): boolean {
  const next: Row | undefined = rows[at + 2];
  if (rows[at + 1].kind !== 'blank') return false;
  if (next?.kind !== 'text' || next.text.length >= text.length || / [-–—|(]/.test(text))
    return false;
  return text.split(' ').length >= PROSE.minGreetingWords || /(?::|👇\S*)$/u.test(text);
}

/**
 * Turns what was written around the song into comments, so that it stays in sight and is neither
 * sung, searched nor taken for the title. Words under a line of chords are always sung.
 */
export function settleRemarks(rows: Row[]): void {
  const firstText = rows.findIndex(({ kind }) => kind === 'text');
  const firstChords = rows.findIndex(hasChords);
  const lastChords = rows.findLastIndex(hasChords);
  const proseLength = Math.max(PROSE.minLength, PROSE.timesSungLine * longestSungLine(rows));
  let inFarewell = false;

  rows.forEach((row, at) => {
    const above: Row | undefined = rows[at - 1];
    if (row.kind !== 'text' || standsOver(above)) {
      inFarewell = false;
      return;
    }
    const text = row.text.trim();
    const followsSong = lastChords >= 0 && at > lastChords && above?.kind === 'blank';
    const precedesSong = firstText < at && at < firstChords && above?.kind !== 'text';
    const isProse =
      followsSong || precedesSong
        ? text.length > proseLength && !/^\d|\//.test(text)
        : at === firstText && at < firstChords && greetsBeforeTitle(rows, at, text);
    const insideStanza = at > firstChords && above?.kind === 'text' && text[0] !== '(';
    const amongFields = at < firstChords && (above?.kind === 'field' || above?.kind === 'comment');
    if (!inFarewell && !isProse && (insideStanza || !isRemark(text, amongFields))) return;

    // "(mismos acordes)" or "Igual que la primera:" leads to more words, not to a farewell.
    inFarewell ||= followsSong && !/^\(|:$|acordes|igual/i.test(text);
    rows[at] = { kind: 'comment', text };
  });
}
