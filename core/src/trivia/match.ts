import type { Question } from './questions';
import { type Answer, answerTo, tally } from './score';
import { clamp } from '../clamp';
import type { MatchView, Standing } from '../contracts/trivia';
import { COUNTDOWN_MS, QUESTION_MS, REVEAL_MS } from '../rules/trivia';

/** One game, played alone on a phone or in a room on the server. Times are in milliseconds. */
export type Match = {
  phase: MatchView['phase'];
  questions: Question[];
  questionIndex: number;
  /** When the phase ends; null for one that waits for a player. */
  endsAt: number | null;
};

export type Player = Pick<Standing, 'userId' | 'displayName' | 'avatarUrl' | 'present'> & {
  answers: Answer[];
};

export function startMatch(questions: Question[], now: number): Match {
  return { phase: 'countdown', questions, questionIndex: 0, endsAt: now + COUNTDOWN_MS };
}

/** Each phase gets its full time from `now`, so a stall or a restart skips no question. */
export function nextPhase({ phase, questions, questionIndex }: Match, now: number): Match {
  if (phase === 'question') {
    return { phase: 'reveal', questions, questionIndex, endsAt: now + REVEAL_MS };
  }
  const next = phase === 'countdown' ? 0 : questionIndex + 1;
  return next < questions.length
    ? { phase: 'question', questions, questionIndex: next, endsAt: now + QUESTION_MS }
    : { phase: 'finished', questions, questionIndex, endsAt: null };
}

/** Null unless a question is open. */
export function answerAt(match: Match, choice: number, now: number): Answer | null {
  if (match.phase !== 'question' || match.endsAt === null) return null;
  const elapsedMs = clamp(QUESTION_MS - (match.endsAt - now), 0, QUESTION_MS);
  return { questionIndex: match.questionIndex, choice, elapsedMs };
}

function standingsOf(revealed: readonly Question[], players: readonly Player[]): Standing[] {
  const sorted = players
    .map(({ userId, displayName, avatarUrl, present, answers }) => ({
      userId,
      displayName,
      avatarUrl,
      present,
      ...tally(revealed, answers),
    }))
    .sort((a, b) => b.score - a.score);
  return sorted.map((player) => ({
    ...player,
    rank: 1 + sorted.findIndex(({ score }) => score === player.score),
  }));
}

/** While a question is open, nothing here tells its answer: no verse, and no change of score. */
export function viewOf(match: Match, players: readonly Player[], now: number): MatchView {
  const { phase, questions, questionIndex, endsAt } = match;
  const current = phase === 'question' || phase === 'reveal' ? questions[questionIndex] : null;
  const isRevealed = phase === 'reveal' || phase === 'finished';
  const choices = players.flatMap(({ answers }) => answerTo(answers, questionIndex)?.choice ?? []);
  const picksOf = (_: string, option: number) => choices.filter((each) => each === option).length;

  return {
    phase,
    questionIndex,
    remainingMs: endsAt === null ? null : Math.max(0, endsAt - now),
    question: current && { kind: current.kind, prompt: current.prompt, options: current.options },
    solution:
      current && isRevealed
        ? { answer: current.answer, verse: current.verse, picks: current.options.map(picksOf) }
        : null,
    answered: choices.length,
    standings: standingsOf(questions.slice(0, questionIndex + Number(isRevealed)), players),
  };
}
