import { rowOf, ROWS } from '@salterio/core/sanctuary/grid';
import { YStack } from '@tamagui/stacks';

import { FORM_WIDTH } from '@/constants/metrics';
import { Motion } from '@/features/games/motion';
import { VerseCard } from '@/features/games/verse-card';

import { type Play, useGame } from './play';

/** Shows the scroll's verse, on the half of the board that the hero is not on, until the next move. */
export function FoundScroll({ play }: { play: Play }) {
  const cell = useGame(play, ({ events }) => events.find(({ kind }) => kind === 'scroll')?.cell);
  if (cell === undefined) return null;
  return (
    <YStack
      role="status"
      flex={1}
      width="100%"
      maxWidth={FORM_WIDTH}
      alignSelf="center"
      padding={22}
      pointerEvents="none"
      justifyContent={rowOf(cell) < ROWS / 2 ? 'flex-end' : 'flex-start'}>
      <Motion name="rise">
        <VerseCard verse={play.level.scroll} />
      </Motion>
    </YStack>
  );
}
