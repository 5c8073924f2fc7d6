import { undecorated } from './clean';
import { BLANK, type Row } from './rows';

const TABLATURE =
  /^(?:[A-Ga-g][#b]?|[1-6][ªº]?|mi|si|sol|re|la)? {0,2}[|:[]{0,2}[-–—\d][-–—\d hpbrstvx/\\~^()<>|:.*=\]]{5,}(?:\(?\dx\)?)?$/i;
const FINGERING =
  /(?:^|\s)[A-Z]\S{0,12}\s{0,8}[=:-]?\s{0,8}[([]?\b(?:[\dx]{6}|(?:(?:\d\d?|x)[ ,.-]){5}(?:\d\d?|x))(?![\w-])/i;
const LEGEND =
  /^(?:lista de |diagramas? de )?(?:acordes|chords|posiciones|posições)(?: (?:usados|utilizados|used|d[aeo] [^:]{1,16}))?(?::(.*))?$/i;
const ADDRESS = /https?:\/\/|www\.|[a-z]\.(?:com|net|org|example|info)\b/i;
const SITE_CONTROL =
  /^(?:cifra ?club|la ?cuerda|cifra: (?:principal|simplificada|vers[ãi]).*|(?:favoritar|simplificar|baixar|corrigir)(?: cifra)?|imprimir|auto ?rolagem|adicionar à lista|(?:exibir|ocultar|mostrar) (?:acordes|tablaturas?)|[\d.,]+ (?:exibições|visualizaç[õo]es|vistas|visitas)|letra [ye] (?:acordes|cifra)|p[aá]g(?:ina|\.)? ?\d+(?: ?(?:de|\/) ?\d+)?|reenviado|encaminhada)$/i;
const PAGE_FURNITURE =
  /[^►»›>] [►»›>] [^►»›>]*[a-z]{4}[^►»›>]* [►»›>] |^[\d.,]+ views\b|\blast edit on |^ccli licen[cs]|^(?:column|page)_break$|^\[[^\]]*arrangement\]$|^(?:m[ií]dia oculta|multimedia omitido|(?:imagen?m?|[aá]udio|sticker|v[ií]deo) (?:omitid|ocultad)[oa]|se eliminó este mensaje\.?|mensagem apagada|x)$/i;
const BLOG_STAMP =
  /^(?:publicad[oa]|postad[oa]|posted) (?:por|by|el|em|on) .*\d|^(?:\S+, )?\d{1,2} de [a-zç]+ de \d{4}$|^(?:nenhum|no hay|sin|\d+) coment[aá]rios?:?$/i;
/** Where a site's own text starts, after the song. */
const FOOTER =
  /^(?:colabora[cç]\S+ [ey] revis|[¿]?(?:essa|esta) informa\S+ está|conseguiu tocar|(?:outros|otros) v[ií]deos|m[aá]i?s (?:acessadas|tocadas|canciones) de|last update|please,? rate|rating$|coment[aá]rios:?$)/i;
const PLAYING_NOTE =
  /^(?:(?:afina[cç]\S{2,3}|tuning|bajo|baixo|bass|flauta|ritmo|rasgueo|rasguido|batida|levada|estilo|notas?|obs\.?|observa\S{3,6}|flow|orden|ordem|estructura|dificultad|dificuldade|difficulty|trans\S{0,10}(?: por| key)?|enviad[ao] por|le[gy]enda) ?:.*|[hpbrs/\\~] ?= ?[a-w]{3}.*|n\.c\.?|afina[cç]\S{2,3} .*|(?:transpose|redefine) key [+-]\d+|parte \d+ de \d+|(?:se )?(?:repeat|repetir|repite|repete|repita|volver|vuelve|volta|voltar|ir)(?: (?:a|al|ao|el|o|la|pro|para o))? (?:coro|chorus|bridge|refrão|estribillo|intro|vers[eo]|estrof[ae]|puente|ponte|todo|tudo)\b.{0,10}|(?:al|ao) (?:coro|refrão|estribillo))$/i;

export const isTablature = (line: string) =>
  /--|––|——|-\d+-.*\|/.test(line) && /[^-–—=*~. ]/.test(line) && TABLATURE.test(line);

/** The rows for a trimmed line that is neither words nor chords; null for any other. */
export function readClutter(line: string): Row[] | null {
  if (/^[↓↑⬇⬆][↓↑⬇⬆\ufe0f x-]+$/.test(line)) return [{ kind: 'comment', text: line }];
  const text = undecorated(line);
  if (text === '' || /^\.{4,}$/.test(text)) return [BLANK];
  if (PLAYING_NOTE.test(text.replace(/^\((.*)\)$/, '$1'))) return [{ kind: 'comment', text }];
  if (ADDRESS.test(text)) return /^[-=+*#_~]{3}/.test(line) ? [{ kind: 'banner' }] : [];
  if (FOOTER.test(text)) return [{ kind: 'banner' }];
  if (
    SITE_CONTROL.test(text) ||
    PAGE_FURNITURE.test(text) ||
    BLOG_STAMP.test(text) ||
    (/\d.?[\dx]/i.test(text) && FINGERING.test(text))
  )
    return [];
  const legend = LEGEND.exec(text.replace(/^\[(.*)\]$/, '$1'));
  if (legend) return legend[1] ? [] : [{ kind: 'legend' }];
  return null;
}
