import type { Exercise, SingingLevel } from '@salterio/core/singing/level';
import type { TakeScore } from '@salterio/core/singing/score';
import { YStack } from '@tamagui/stacks';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorScope } from '@/components/ui/color-scope';
import { MicrophoneProblem } from '@/components/ui/microphone-problem';
import { Header, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/metrics';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useStayAwake } from '@/hooks/use-stay-awake';

import { NIGHT_GROUND } from './art';
import { Lane } from './lane';
import { Night } from './night';
import { TakePanel } from './take-panel';
import { useTake } from './use-take';

/** On a screen lower than this, the panel stands beside the lane. */
const LOW_SCREEN = 500;

type Props = { level: SingingLevel; exercise: Exercise; onScored: (score: TakeScore) => void };

export function TakeView({ level, exercise, onScored }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLow = useWindowDimensions().height < LOW_SCREEN;
  const isOnScreen = useIsOnScreen();
  const take = useTake(exercise, onScored);
  const { status, retry } = take.microphone;
  const heading = { title: level.title, subtitle: t('games.level', { number: level.number }) };
  useStayAwake(take.step !== 'ready');

  if (status === 'denied' || status === 'unavailable') {
    return (
      <Screen {...heading}>
        <MicrophoneProblem status={status} reason={t('singing.microphoneReason')} onRetry={retry} />
      </Screen>
    );
  }
  const isWaiting = take.step === 'singing' && status !== 'listening';
  return (
    <ColorScope scheme="dark">
      {isOnScreen && <StatusBar style="light" />}
      <YStack
        flex={1}
        flexDirection={isLow ? 'row' : 'column'}
        paddingLeft={insets.left}
        paddingRight={insets.right}
        backgroundColor={NIGHT_GROUND}>
        <Night>
          <YStack paddingTop={insets.top} position="relative">
            <Header {...heading} />
            <Text
              tone="secondary"
              paddingHorizontal={GUTTER}
              paddingBottom={8}
              maxFontSizeMultiplier={1.3}>
              {t(`singing.chapters.${level.chapter}.hint`)}
            </Text>
          </YStack>
          <Lane
            exercise={exercise}
            live={take.live}
            step={isWaiting ? 'ready' : take.step}
            byEar={level.chapter === 'ear'}
          />
        </Night>
        <YStack
          minWidth={300}
          alignItems="center"
          justifyContent="center"
          gap={10}
          paddingBottom={Math.max(insets.bottom, GUTTER)}>
          <TakePanel take={take} exercise={exercise} />
          <Text variant="detail" tone="tertiary" textAlign="center" maxFontSizeMultiplier={1.3}>
            {t('singing.privacy')}
          </Text>
        </YStack>
      </YStack>
    </ColorScope>
  );
}
