import type { Difficulty, Standing } from '@salterio/core/contracts/trivia';
import { triviaResult } from '@salterio/core/trivia/score';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ScoreSummary } from '@/features/games/score-summary';
import { playSound } from '@/features/games/sounds';
import { progressActions } from '@/features/games/store';

/** Shows a finished game's score, and records it. */
export function OwnResult({ difficulty, me }: { difficulty: Difficulty; me: Standing }) {
  const { t } = useTranslation();
  const { level, score, stars } = triviaResult(difficulty, me);
  const [previousBest] = useState(() => progressActions.read('trivia').scores[level - 1] ?? 0);
  useEffect(() => {
    progressActions.record('trivia', { level, score, stars });
    playSound('fanfare');
  }, [level, score, stars]);

  return (
    <Card padding={18}>
      <ScoreSummary
        title={t('trivia.rightCount', { right: me.right })}
        score={score}
        stars={stars}
        previousBest={previousBest}
      />
    </Card>
  );
}
