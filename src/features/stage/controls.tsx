import { parseChordPro } from '@salterio/core/chart/read-text';
import type { Step } from '@salterio/core/stage/stops';
import { YStack } from '@tamagui/stacks';

import { DOCK_SPACING } from '@/constants/metrics';
import { FollowButton } from '@/features/follow/follow-button';
import { FollowStrip } from '@/features/follow/follow-strip';
import { useFollow } from '@/features/follow/use-follow';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';

import { stageActions } from './store';
import { Transport } from './transport';
import { usePedal } from './use-pedal';
import type { Scene } from './use-scene';

/** A pedal sends one of these pairs, depending on its mode. */
const PEDALS: Partial<Record<string, Step>> = {
  ArrowRight: { by: 'chord', way: 1 },
  ArrowLeft: { by: 'chord', way: -1 },
  ArrowDown: { by: 'chord', way: 1 },
  ArrowUp: { by: 'chord', way: -1 },
  PageDown: { by: 'section', way: 1 },
  PageUp: { by: 'section', way: -1 },
};

/** Followed between songs, so that the microphone stays open. */
const NO_SONG = parseChordPro('', 'es');

function LeaderControls({ scene }: { scene: Scene }) {
  const { part, position, jumpTo } = scene;
  const follow = useFollow({
    chart: part?.chart ?? NO_SONG,
    soundingKey: part?.soundingKey ?? NO_SONG.key,
    position,
    onMove: jumpTo,
    holdsInSilence: true,
  });
  return (
    <>
      <FollowStrip follow={follow} />
      <Transport scene={scene}>
        <FollowButton follow={follow} size={46} />
      </Transport>
    </>
  );
}

/** A leader's move the band. Anyone else's turn only their own pages. */
export function Controls({ scene, hearsKeys }: { scene: Scene; hearsKeys: boolean }) {
  usePedal(useIsOnScreen() && hearsKeys, (key) => {
    const step = PEDALS[key];
    const destination = step && scene.destination(step);
    if (destination) stageActions.move(destination);
    return !!step;
  });
  return (
    <YStack
      width="100%"
      maxWidth={560}
      alignSelf="center"
      gap={DOCK_SPACING}
      paddingHorizontal={12}>
      {scene.leads ? <LeaderControls scene={scene} /> : <Transport scene={scene} />}
    </YStack>
  );
}
