import type { Language } from '../contracts/common';

// Letters, endings and common words that the other language lacks.
const PORTUGUESE =
  /[ãõçâêôà]|[ln]h|ss| (?:e|é|o|os|ao|do|da|dos|das|na|nas|em|um|uma|eu|meu|teu|seu|tua|sua|meus|teus|deus|com|sem|pra|pelo|pela|quem|quando|sou|vou|estou|és|tem|vem|bem|mais|muito|tudo|céu|pai|ele|nós|só|sempre|quero|louvor|glória|aleluia|foi|meio|pois|onde|hoje)(?= )/g;
const SPANISH =
  /[ñ¿¡]|ll|ón |ue[nrv][toae]|ie[lnr]| (?:y|el|él|la|los|las|del|al|en|un|una|yo|mi|mí|mis|tú|tus|su|sus|dios|con|sin|es|eres|soy|voy|estoy|hay|hoy|muy|más|lo|le|quien|cuando|jesús|gloria|gracia|aleluya|fue|pues|donde|día|fe)(?= )/g;

const SAMPLE_LENGTH = 800;

/** Spanish, unless the words look more Portuguese. */
export function inferLanguage(text: string): Language {
  const sample = text.slice(0, SAMPLE_LENGTH).toLowerCase();
  const words = ` ${sample.replace(/[\n.,;:!?()"“”/]/g, ' ')} `;
  const count = (signs: RegExp) => words.match(signs)?.length ?? 0;
  return count(PORTUGUESE) > count(SPANISH) ? 'pt' : 'es';
}
