import { seededRandom } from '@salterio/core/random';
import { QUESTION_MS } from '@salterio/core/rules/trivia';
import { answerAt, nextPhase, startMatch, viewOf } from '@salterio/core/trivia/match';
import { dealQuestions, questionId, withAsked } from '@salterio/core/trivia/questions';
import { HIGHEST_TRIVIA_SCORE, tally } from '@salterio/core/trivia/score';
import { QUESTION_BANK } from '@salterio/server/features/games/content';
import { expect, test } from 'vitest';

const deal = (difficulty, seed, asked = []) =>
  dealQuestions(QUESTION_BANK, difficulty, asked, seededRandom(seed));
const sourceOf = (question) =>
  QUESTION_BANK.find((each) => questionId(each) === questionId(question));
const questions = deal('mixed', 1);
const right = (questionIndex, elapsedMs) => ({
  questionIndex,
  choice: questions[questionIndex].answer,
  elapsedMs,
});
const player = (userId, answers) => ({
  userId,
  displayName: userId,
  avatarUrl: null,
  present: true,
  answers,
});

test('a seed deals the same ten questions, of every kind, from easy to hard', () => {
  expect(deal('mixed', 1)).toEqual(questions);
  expect(deal('mixed', 2)).not.toEqual(questions);
  expect(new Set(questions.map(({ kind }) => kind)).size).toBe(4);
  expect(questions.map((question) => sourceOf(question).difficulty[0]).join('')).toBe('eeeemmmhhh');
  for (const question of questions) {
    expect(question.options[question.answer]).toBe(sourceOf(question).answer);
  }
});

test('ten games in a row repeat no question, and later games still get ten', () => {
  let asked = [];
  for (let game = 0; game < 10; game++) asked = withAsked(asked, deal('hard', game, asked));
  expect(new Set(asked).size).toBe(100);
  for (let game = 10; game < 40; game++) asked = withAsked(asked, deal('hard', game, asked));
  expect(new Set(asked.slice(-50)).size).toBe(50);
});

test('points follow speed and streak, and the last question counts twice', () => {
  expect(tally(questions, [right(0, 0)]).score).toBe(1000);
  expect(tally(questions, [right(0, QUESTION_MS)]).score).toBe(500);
  expect(tally(questions, [right(0, 7500), right(1, 7500)]).score).toBe(750 + 800);
  expect(tally(questions, [right(0, 7500), right(2, 7500)]).score).toBe(750 + 750);
  expect(tally(questions, [right(9, 0)]).score).toBe(2000);
  const perfect = questions.map((_, index) => right(index, 0));
  expect(tally(questions, perfect).score).toBe(HIGHEST_TRIVIA_SCORE);
});

test('the view of an open question is the same for a right and a wrong answer', () => {
  const open = nextPhase(startMatch(questions, 0), 3000);
  const viewAfter = (choice) => viewOf(open, [player('a', [answerAt(open, choice, 5000)])], 6000);
  for (const choice of [1, 2, 3]) expect(viewAfter(choice)).toEqual(viewAfter(0));
  expect(viewAfter(0)).toMatchObject({ remainingMs: 12_000, solution: null, answered: 1 });
  expect(JSON.stringify(viewAfter(0))).not.toContain(questions[0].verse.osis);
});

test('equal scores share a rank', () => {
  const reveal = nextPhase(nextPhase(startMatch(questions, 0), 0), 0);
  const players = [player('c', []), player('a', [right(0, 0)]), player('b', [right(0, 0)])];
  const { standings, solution } = viewOf(reveal, players, 0);
  expect(standings.map(({ userId, rank }) => userId + rank)).toEqual(['a1', 'b1', 'c3']);
  expect(solution.picks[solution.answer]).toBe(2);
});
