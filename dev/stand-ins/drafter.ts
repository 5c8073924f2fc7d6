import type { OutlineDrafter } from '@salterio/server/features/sermons/drafter';

const MAIN_POINTS = 3;
const QUOTED_WORDS = 14;

const WORDING = {
  es: {
    title: 'Un recorrido por',
    introduction: 'Introducción: ¿quién habla, a quién y por qué?',
    application: 'Aplicación: ¿qué nos pide este pasaje esta semana?',
  },
  pt: {
    title: 'Um percurso por',
    introduction: 'Introdução: quem fala, a quem e por quê?',
    application: 'Aplicação: o que esta passagem nos pede nesta semana?',
  },
};

function openingOf(text: string): string {
  const words = text.split(' ');
  const opening = words.slice(0, QUOTED_WORDS).join(' ');
  return `«${opening.replace(/[,;:.]$/, '')}${words.length > QUOTED_WORDS ? '…' : ''}»`;
}

/** Stands in for a model: it divides the passage in three and quotes how each part opens. */
export const sampleDrafter: OutlineDrafter = {
  sample: true,
  async draft({ language, reference, verses }) {
    const { title, introduction, application } = WORDING[language];
    const step = Math.ceil(verses.length / MAIN_POINTS);
    const main = verses
      .filter((_, index) => index % step === 0)
      .map((verse) => ({ text: openingOf(verse.text), references: [verse.reference] }));
    return {
      title: `${title} ${reference.split(';')[0]}`,
      points: [
        { text: introduction, references: [] },
        ...main,
        { text: application, references: [] },
      ],
    };
  },
};
