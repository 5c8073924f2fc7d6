import { COUNT_IN_BEATS } from '@salterio/core/singing/guide';
import type { Exercise } from '@salterio/core/singing/level';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { Motion } from '@/features/games/motion';
import { useWatched } from '@/features/games/use-watched';
import { useSettled } from '@/hooks/use-settled';

import type { LiveTake } from './live-take';
import type { useTake } from './use-take';
import { VERDICT_LOOKS } from './verdict-looks';

/** A slide between two notes is over sooner, and needs no advice. */
const CUE_SETTLES_MS = 180;

function Cue({ live, exercise }: { live: LiveTake; exercise: Exercise }) {
  const { t } = useTranslation();
  const beatsLeft = useWatched(live.store, ({ latest }) =>
    Math.max(
      0,
      Math.min(COUNT_IN_BEATS, Math.ceil(-(latest?.seconds ?? -Infinity) / exercise.beatSeconds)),
    ),
  );
  const verdict = useSettled(
    useWatched(live.store, ({ latest }) => latest?.verdict ?? 'missed'),
    CUE_SETTLES_MS,
  );
  if (beatsLeft > 0) {
    return (
      <Motion key={beatsLeft} name="pop">
        <Text testID="count-in" fontSize={52} fontWeight="800" allowFontScaling={false}>
          {beatsLeft}
        </Text>
      </Motion>
    );
  }
  return (
    <Text variant="title" tone={VERDICT_LOOKS[verdict].tone} maxFontSizeMultiplier={1.3}>
      {t(`singing.cues.${verdict}`)}
    </Text>
  );
}

type Props = { take: ReturnType<typeof useTake>; exercise: Exercise };

/** Under the lane: the way to start, and then what to do at each moment. */
export function TakePanel({ take: { step, live, microphone, hear, sing, stop }, exercise }: Props) {
  const { t } = useTranslation();
  const singNow = <Button kind="neutral" icon="mic" label={t('singing.singNow')} onPress={sing} />;

  if (step === 'ready') {
    return (
      <>
        <Tap style={{ alignItems: 'center', gap: 8 }} onPress={hear}>
          <Motion name="pulse">
            <Cover hue="rose" icon="play" size={76} radius={38} />
          </Motion>
          <Text variant="heading">{t('singing.start')}</Text>
        </Tap>
        {singNow}
      </>
    );
  }
  return (
    <>
      <YStack minHeight={106} justifyContent="center">
        {microphone.status === 'listening' ? (
          <Cue live={live} exercise={exercise} />
        ) : (
          <Text variant={step === 'hearing' ? 'title' : 'heading'}>
            {t(step === 'hearing' ? 'singing.hearing' : 'singing.opening')}
          </Text>
        )}
      </YStack>
      <XStack gap={10}>
        <Button kind="neutral" icon="stop" label={t('singing.stop')} onPress={stop} />
        {step === 'hearing' && singNow}
      </XStack>
    </>
  );
}
