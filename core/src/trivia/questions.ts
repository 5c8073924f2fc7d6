import type { Quotation } from '../contracts/games';
import { type Difficulty, type QuestionKind, questionKindSchema } from '../contracts/trivia';
import { type Random, shuffled } from '../random';
import { QUESTIONS_PER_GAME, REMEMBERED_QUESTIONS } from '../rules/trivia';

const GRADES = ['easy', 'medium', 'hard'] as const;

/** Stands for the missing words in the prompt of a `finish` question. */
export const BLANK = '___';

/** A question as `content/trivia` stores it. Except in a `story`, the prompt quotes the verse. */
export type QuestionSource = {
  kind: QuestionKind;
  difficulty: (typeof GRADES)[number];
  prompt: string;
  answer: string;
  wrong: string[];
  verse: Quotation;
};

/** A question ready to ask. `answer` is an index of `options`. */
export type Question = Pick<QuestionSource, 'kind' | 'prompt' | 'verse'> & {
  options: string[];
  answer: number;
};

export const questionId = ({ kind, verse }: Pick<Question, 'kind' | 'verse'>) =>
  `${kind}:${verse.osis}`;

/**
 * One game's questions, with the kinds in rotation. Those never asked come first, then those
 * asked longest ago; `asked` runs from oldest to newest.
 */
export function dealQuestions(
  bank: readonly QuestionSource[],
  difficulty: Difficulty,
  asked: readonly string[],
  random: Random,
): Question[] {
  const recency = new Map(asked.map((id, index) => [id, index]));
  const recencyOf = (source: QuestionSource) => recency.get(questionId(source)) ?? -1;
  const deck = shuffled(bank, random).sort((a, b) => recencyOf(a) - recencyOf(b));
  // Stories come round twice, as the bank has the most of them.
  const kinds = shuffled([...questionKindSchema.options, 'story'], random);

  return Array.from({ length: QUESTIONS_PER_GAME }, (_, index) => {
    const climb = GRADES[Math.floor((index * GRADES.length) / QUESTIONS_PER_GAME)];
    const grade = difficulty === 'mixed' ? climb : difficulty;
    const place = deck.findIndex(
      (source) => source.difficulty === grade && source.kind === kinds[index % kinds.length],
    );
    const [{ kind, prompt, answer, wrong, verse }] = deck.splice(place, 1);
    const options = shuffled([answer, ...wrong], random);
    return { kind, prompt, verse, options, answer: options.indexOf(answer) };
  });
}

export const withAsked = (asked: readonly string[], questions: readonly Question[]) =>
  [...asked, ...questions.map(questionId)].slice(-REMEMBERED_QUESTIONS);
