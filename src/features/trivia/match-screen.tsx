import type { MatchView, Standing } from '@salterio/core/contracts/trivia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '@/components/ui/leave-guard';
import { Screen } from '@/components/ui/screen';
import { Confetti } from '@/features/games/confetti';
import { Counter } from '@/features/games/counter';
import { GAME_WIDTH } from '@/features/games/layout';
import { SPARK } from '@/features/sanctuary/art/things';
import { useStayAwake } from '@/hooks/use-stay-awake';

type Props = {
  view: MatchView;
  me: Standing;
  /** Shown before the first question and after the last. */
  title: string;
  /** What leaving in the middle of the game means. */
  leaving: string;
  celebrates: boolean;
  footer: ReactNode;
  children: ReactNode;
};

export function MatchScreen({ view, me, title, leaving, celebrates, footer, children }: Props) {
  const { t } = useTranslation();
  const { phase, question, questionIndex } = view;
  useStayAwake();
  useLeaveGuard(question !== null, {
    title: t('trivia.leaveTitle'),
    message: leaving,
    confirmLabel: t('trivia.leave'),
  });
  return (
    <>
      {/* The key starts each question at the top, however far the last verse was scrolled. */}
      <Screen
        key={question ? questionIndex : phase}
        title={question ? t('trivia.progress', { number: questionIndex + 1 }) : title}
        actions={
          question && (
            <Counter label={t('trivia.points')} drawing={SPARK} size={34} value={me.score} />
          )
        }
        maxWidth={GAME_WIDTH}
        footer={footer}>
        {children}
      </Screen>
      {phase === 'finished' && celebrates && <Confetti />}
    </>
  );
}
