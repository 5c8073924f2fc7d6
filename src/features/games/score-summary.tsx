import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';

import { Stars } from './stars';

type Props = { title: string; score: number; stars: number; previousBest: number };

/** The head of every game's result. */
export function ScoreSummary({ title, score, stars, previousBest }: Props) {
  const { t } = useTranslation();
  return (
    <YStack alignItems="center" gap={6}>
      <Stars awarded count={stars} size={50} />
      <Text role="heading" variant="section" textAlign="center">
        {title}
      </Text>
      <Text testID="score" tabular fontSize={46} fontWeight="800" maxFontSizeMultiplier={1.3}>
        {score}
      </Text>
      {score > previousBest && <Tag icon="trophy" tone="paid" label={t('games.newBest')} />}
      {score <= previousBest && previousBest > 0 && (
        <Tag tone="secondary" label={t('games.best', { score: previousBest })} />
      )}
    </YStack>
  );
}
