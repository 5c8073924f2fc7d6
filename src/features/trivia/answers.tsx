import type { MatchView } from '@salterio/core/contracts/trivia';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { Grid } from '@/components/ui/tile';
import { atOpacity } from '@/constants/colors';
import { Motion } from '@/features/games/motion';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import type { QuestionLayout } from './use-question-layout';

const LETTERS = 'ABCD';
const HUES = ['rose', 'sky', 'wheat', 'river'] as const;
const MARKS = {
  chosen: { tone: 'accent', icon: 'radio-button-on' },
  right: { tone: 'success', icon: 'checkmark-circle' },
  wrong: { tone: 'danger', icon: 'close-circle' },
} as const;
const GROW = { flexGrow: 1 };

type Props = {
  options: string[];
  layout: QuestionLayout;
  choice: number | null;
  solution: MatchView['solution'];
  /** Shows how many players chose each option. */
  withPicks: boolean;
  onChoose: (choice: number) => void;
};

function markOf(index: number, { choice, solution }: Props) {
  if (index === solution?.answer) return 'right';
  if (index !== choice) return null;
  return solution ? 'wrong' : 'chosen';
}

function Option({ index, ...props }: Props & { index: number }) {
  const { options, layout, choice, solution, withPicks, onChoose } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const isRow = layout.columns === 1;
  const isRoomy = layout.isRoomy && !isRow && !solution;
  const mark = markOf(index, props);
  const color = mark && colors[MARKS[mark].tone];
  const isOpen = choice === null && !solution;
  const label = mark === 'right' ? `${options[index]}, ${t('trivia.rightAnswer')}` : options[index];

  const text = (
    <Text variant={layout.isRoomy && !solution ? 'heading' : 'row'}>{options[index]}</Text>
  );

  function choose() {
    if (!isOpen) return;
    haptics.select();
    onChoose(index);
  }

  return (
    <Motion
      name={mark === 'wrong' ? 'shake' : 'rise'}
      delayMs={solution ? 0 : 50 * index}
      style={GROW}>
      <Tap
        testID="option"
        role="radio"
        aria-label={label}
        aria-checked={index === choice}
        style={GROW}
        onPress={choose}>
        <Card
          flexGrow={1}
          minHeight={isRoomy ? 112 : 0}
          padding={isRoomy ? 14 : 9}
          gap={4}
          justifyContent="space-between"
          borderWidth={2}
          {...(color && { borderColor: color, backgroundColor: atOpacity(color, 0.12) })}>
          <XStack alignItems="center" gap={4}>
            <Cover hue={HUES[index]} size={isRoomy ? 42 : 28} text={LETTERS[index]} />
            <YStack flex={1} paddingLeft={6}>
              {isRow && text}
            </YStack>
            {solution && withPicks && (
              <>
                <Icon name="person" size={12} tone="secondary" />
                <Text variant="link" tone="secondary">
                  {solution.picks[index]}
                </Text>
              </>
            )}
            {mark && <Icon name={MARKS[mark].icon} size={24} tone={MARKS[mark].tone} />}
          </XStack>
          {!isRow && text}
        </Card>
      </Tap>
    </Motion>
  );
}

export function Answers(props: Props) {
  return (
    <Grid columns={props.layout.columns} gap={8}>
      {props.options.map((option, index) => (
        <Option key={option} index={index} {...props} />
      ))}
    </Grid>
  );
}
