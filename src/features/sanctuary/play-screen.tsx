import type { Level } from '@salterio/core/sanctuary/level';
import { resultOf } from '@salterio/core/sanctuary/score';
import { XStack, YStack } from '@tamagui/stacks';
import { Redirect, router, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ColorScope } from '@/components/ui/color-scope';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { WIDE_FROM } from '@/constants/metrics';
import { progressActions, useProgress } from '@/features/games/store';
import { useSyncReady } from '@/features/sync/collection';
import { useDismiss } from '@/hooks/use-dismiss';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useSettled } from '@/hooks/use-settled';

import { WORLDS } from './art/worlds';
import { Board } from './board/board';
import { ActionButtons, DirectionPad } from './controls';
import { giveFeedback } from './feedback';
import { FoundScroll } from './found-scroll';
import { Hud, Tip } from './hud';
import { isOpen, LEVELS } from './levels';
import { type Ending, Outcome } from './outcome';
import { PauseSheet } from './pause-sheet';
import { createPlay, type Play } from './play';
import { Steering } from './steering';
import { useMusic } from './use-music';

/** Lets the last step and its effects be seen. */
const OUTCOME_DELAY_MS = 550;

const toMap = () => router.dismissTo('/games/sanctuary');

type ConsoleProps = { play: Play; active: boolean; onPause: () => void };

/** Upright, the controls lie under the board; on its side, beside it. */
function Console({ play, active, onPause }: ConsoleProps) {
  const { width, height } = useWindowDimensions();
  const size = height < 700 || width < 360 ? 44 : 56;
  const hud = <Hud play={play} onPause={onPause} />;
  const board = (
    <Steering play={play} active={active}>
      <Board play={play} />
      <FoundScroll play={play} />
    </Steering>
  );
  const controls = (
    <>
      <Tip play={play} />
      <XStack
        alignItems="center"
        justifyContent="space-between"
        paddingHorizontal={width < 380 ? 10 : 18}>
        <DirectionPad play={play} size={size} />
        <ActionButtons play={play} size={size} />
      </XStack>
    </>
  );

  return width > height ? (
    <XStack flex={1} paddingTop={8}>
      <YStack width="50%" maxWidth={400} justifyContent="space-between">
        {hud}
        {controls}
      </YStack>
      {board}
    </XStack>
  ) : (
    <YStack flex={1} width="100%" maxWidth={WIDE_FROM} alignSelf="center">
      {hud}
      {board}
      {controls}
    </YStack>
  );
}

function Attempt({ level, onRestart }: { level: Level; onRestart: () => void }) {
  const insets = useSafeAreaInsets();
  const [play] = useState(() => createPlay(level, progressActions.read('sanctuary').abilities));
  const [isPaused, setIsPaused] = useState(false);
  const [ending, setEnding] = useState<Ending | null>(null);
  const shownEnding = useSettled(ending, OUTCOME_DELAY_MS);
  const isOnScreen = useIsOnScreen();
  const active = isOnScreen && !isPaused && !ending;

  useMusic(level.story, active);
  // On Android a swipe from the edge means back, and must not throw the level away.
  useDismiss(active, () => setIsPaused(true));
  useEffect(() => (active ? play.halt : undefined), [play, active]);
  useEffect(
    () =>
      play.store.subscribe((game) => {
        giveFeedback(game);
        if (game.status === 'lost') setEnding({ game, previousBest: 0 });
        if (game.status === 'won') {
          setEnding({ game, previousBest: progressActions.record('sanctuary', resultOf(game)) });
        }
      }),
    [play],
  );

  return (
    <YStack flex={1} overflow="hidden" backgroundColor={WORLDS[level.story].backdrop}>
      {isOnScreen && <StatusBar style="light" />}
      <YStack
        flex={1}
        userSelect="none"
        paddingTop={insets.top}
        paddingLeft={insets.left}
        paddingRight={insets.right}
        paddingBottom={Math.max(insets.bottom, 12)}>
        <ColorScope scheme="dark">
          <Console play={play} active={active} onPause={() => setIsPaused(true)} />
        </ColorScope>
      </YStack>
      <PauseSheet
        open={isPaused}
        onClose={() => setIsPaused(false)}
        onRestart={onRestart}
        onLeave={toMap}
      />
      {shownEnding && <Outcome ending={shownEnding} onRestart={onRestart} onLeave={toMap} />}
    </YStack>
  );
}

export function SanctuaryPlayScreen() {
  const params = useLocalSearchParams<{ level: string }>();
  const level = LEVELS.find(({ number }) => number === Number(params.level));
  const progress = useProgress('sanctuary');
  const isLoaded = useSyncReady();
  const [attempt, setAttempt] = useState(0);

  if (!level || !isOpen(level, progress)) {
    if (isLoaded) return <Redirect href="/games/sanctuary" />;
    return (
      <Screen title="">
        <Skeleton />
      </Screen>
    );
  }
  return (
    <>
      {/* A swipe to the right must move the hero, and not close the level. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Attempt
        key={`${level.number}-${attempt}`}
        level={level}
        onRestart={() => setAttempt(attempt + 1)}
      />
    </>
  );
}
