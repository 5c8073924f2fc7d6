import type { MatchView, Standing } from '@salterio/core/contracts/trivia';
import { countsDouble } from '@salterio/core/trivia/score';
import { XStack, YStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Art } from '@/features/games/art';
import { Motion } from '@/features/games/motion';
import { playSound } from '@/features/games/sounds';
import { VerseCard } from '@/features/games/verse-card';
import { TAME_LION, SHEEP, SLEEPING_LION } from '@/features/sanctuary/art/animals';
import { haptics } from '@/lib/haptics';

import { Answers } from './answers';
import { Countdown } from './countdown';
import { QuestionCard } from './question-card';
import { useQuestionLayout } from './use-question-layout';

const MASCOTS = { right: TAME_LION, wrong: SHEEP, late: SLEEPING_LION };

function Outcome({
  outcome,
  me,
  withRank,
}: {
  outcome: keyof typeof MASCOTS;
  me: Standing;
  withRank: boolean;
}) {
  const { t } = useTranslation();
  const isRight = outcome === 'right';
  useEffect(() => {
    playSound(isRight ? 'right' : 'wrong');
    haptics[isRight ? 'success' : 'failure']();
  }, [isRight]);

  return (
    <XStack role="status" alignItems="center" gap={10}>
      <Motion name="pop">
        <Art drawing={MASCOTS[outcome]} size={52} />
      </Motion>
      <YStack flex={1}>
        <Text variant="section" tone={isRight ? 'success' : 'text'} maxFontSizeMultiplier={1.2}>
          {t(`trivia.outcomes.${outcome}`)}
        </Text>
        {withRank && (
          <Text variant="link" tone="secondary">
            {t('trivia.rank', { rank: me.rank })}
          </Text>
        )}
      </YStack>
      {isRight && (
        <Motion name="pop" delayMs={150} style={{ alignItems: 'flex-end' }}>
          <Text variant="title" tone="success" tabular maxFontSizeMultiplier={1.2}>
            +{me.gained}
          </Text>
          {me.streak > 1 && (
            <Tag icon="flame" tone="paid" label={t('trivia.streak', { streak: me.streak })} />
          )}
        </Motion>
      )}
    </XStack>
  );
}

type Props = {
  view: MatchView;
  me: Standing;
  choice: number | null;
  onChoose: (choice: number) => void;
};

/** The countdown, a question or its answer: the same alone and in a room. */
export function MatchStage({ view, me, choice, onChoose }: Props) {
  const { t } = useTranslation();
  const { question, questionIndex, solution, remainingMs } = view;
  const layout = useQuestionLayout(question?.options ?? []);
  if (!question) return <Countdown remainingMs={remainingMs ?? 0} />;
  const isShared = view.standings.length > 1;
  const verdict = choice === solution?.answer ? 'right' : 'wrong';

  return (
    <>
      {solution && (
        <Outcome outcome={choice === null ? 'late' : verdict} me={me} withRank={isShared} />
      )}
      {!solution && countsDouble(questionIndex) && (
        <Tag icon="flash" tone="paid" label={t('trivia.double')} />
      )}
      <QuestionCard
        question={question}
        isRoomy={layout.isRoomy}
        remainingMs={solution ? null : remainingMs}
        isAnswered={choice !== null}
      />
      <Answers
        options={question.options}
        layout={layout}
        choice={choice}
        solution={solution}
        withPicks={isShared}
        onChoose={onChoose}
      />
      {solution && (
        <Motion name="rise">
          <VerseCard verse={solution.verse} />
        </Motion>
      )}
    </>
  );
}
