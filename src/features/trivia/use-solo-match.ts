import type { Difficulty } from '@salterio/core/contracts/trivia';
import { seededRandom } from '@salterio/core/random';
import { answerAt, type Match, nextPhase, startMatch, viewOf } from '@salterio/core/trivia/match';
import { dealQuestions, type QuestionSource, withAsked } from '@salterio/core/trivia/questions';
import { type Answer, answerTo } from '@salterio/core/trivia/score';
import { useEffect, useState } from 'react';

import book from '@content/trivia/book.json';
import finish from '@content/trivia/finish.json';
import story from '@content/trivia/story.json';
import who from '@content/trivia/who.json';

import { triviaActions } from './store';

const BANK = [...finish, ...book, ...who, ...story] as QuestionSource[];
const PLAYER = { userId: 'solo', displayName: '', avatarUrl: null, present: true };

type Solo = { match: Match; answers: Answer[]; changedAt: number };

function newSolo(difficulty: Difficulty): Solo {
  const now = Date.now();
  const questions = dealQuestions(BANK, difficulty, triviaActions.asked(), seededRandom(now));
  return { match: startMatch(questions, now), answers: [], changedAt: now };
}

/** Ends the phase, with `choice` as the answer if it is a question. */
function movedOn({ match, answers }: Solo, choice?: number): Solo {
  const now = Date.now();
  const answer = choice === undefined ? null : answerAt(match, choice, now);
  return {
    match: nextPhase(match, now),
    answers: answer ? [...answers, answer] : answers,
    changedAt: now,
  };
}

/** A room's rules on the phone's own clock. Alone, a verse stays until the player has read it. */
export function useSoloMatch(difficulty: Difficulty) {
  const [solo, setSolo] = useState(() => newSolo(difficulty));
  const { match, answers, changedAt } = solo;
  const { questions } = match;

  useEffect(
    () => triviaActions.change({ asked: withAsked(triviaActions.asked(), questions) }),
    [questions],
  );
  useEffect(() => {
    const { endsAt, phase } = solo.match;
    if (endsAt === null || phase === 'reveal') return;
    const timer = setTimeout(() => setSolo(movedOn(solo)), endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [solo]);

  return {
    view: viewOf(match, [{ ...PLAYER, answers }], changedAt),
    choice: answerTo(answers, match.questionIndex)?.choice ?? null,
    answer: (choice: number) => setSolo(movedOn(solo, choice)),
    next: () => setSolo(movedOn(solo)),
  };
}
