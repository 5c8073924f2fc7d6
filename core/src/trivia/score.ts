import type { Question } from './questions';
import { type Difficulty, difficultySchema, type Standing } from '../contracts/trivia';
import { type LevelResult, total } from '../games/progress';
import { QUESTION_MS, QUESTIONS_PER_GAME } from '../rules/trivia';

export type Answer = { questionIndex: number; choice: number; elapsedMs: number };

const POINTS = { right: 500, speed: 500, streak: 50 };
const LONGEST_PAID_STREAK = 5;
const RIGHT_ANSWERS_BY_STAR = [5, 8, 10];

/** The last question counts twice, so that a game stays open to its end. */
export const countsDouble = (questionIndex: number) => questionIndex === QUESTIONS_PER_GAME - 1;

/** `streak` counts the right answers just before this one. */
function pointsFor(questionIndex: number, elapsedMs: number, streak: number): number {
  const speed = Math.round(POINTS.speed * (1 - elapsedMs / QUESTION_MS));
  const points = POINTS.right + speed + POINTS.streak * Math.min(streak, LONGEST_PAID_STREAK);
  return countsDouble(questionIndex) ? 2 * points : points;
}

/** Every answer right, in no time at all. */
export const HIGHEST_TRIVIA_SCORE = total(
  Array.from({ length: QUESTIONS_PER_GAME }, (_, index) => pointsFor(index, 0, index)),
);

export const answerTo = (answers: readonly Answer[], questionIndex: number) =>
  answers.find((answer) => answer.questionIndex === questionIndex);

export function tally(questions: readonly Question[], answers: readonly Answer[]) {
  let [score, right, streak, gained] = [0, 0, 0, 0];
  questions.forEach((question, index) => {
    const answer = answerTo(answers, index);
    const isRight = answer?.choice === question.answer;
    gained = isRight ? pointsFor(index, answer.elapsedMs, streak) : 0;
    streak = isRight ? streak + 1 : 0;
    right += Number(isRight);
    score += gained;
  });
  return { score, right, streak, gained };
}

export const levelOf = (difficulty: Difficulty) => difficultySchema.options.indexOf(difficulty) + 1;

export function triviaResult(difficulty: Difficulty, { score, right }: Standing): LevelResult {
  const stars = RIGHT_ANSWERS_BY_STAR.filter((needed) => right >= needed).length;
  return { level: levelOf(difficulty), score, stars };
}
