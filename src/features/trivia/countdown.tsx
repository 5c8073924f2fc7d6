import { XStack, YStack } from '@tamagui/stacks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Cover } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { Art } from '@/features/games/art';
import { Motion } from '@/features/games/motion';
import { playSound } from '@/features/games/sounds';
import { TAME_LION, RABBIT, SHEEP } from '@/features/sanctuary/art/animals';

import { usePhaseClock } from './use-phase-clock';

export function Countdown({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation();
  const seconds = Math.max(1, usePhaseClock(remainingMs).seconds);
  useEffect(() => playSound('tick'), [seconds]);
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={24} paddingBottom={60}>
      <Text role="heading" variant="largeTitle">
        {t('trivia.getReady')}
      </Text>
      <Motion key={seconds} name="pop">
        <Cover hue="violet" size={170} radius={85} text={String(seconds)} />
      </Motion>
      <XStack gap={8}>
        {[SHEEP, TAME_LION, RABBIT].map((animal, index) => (
          <Motion key={index} name="bob" delayMs={200 * index}>
            <Art drawing={animal} size={72} />
          </Motion>
        ))}
      </XStack>
    </YStack>
  );
}
