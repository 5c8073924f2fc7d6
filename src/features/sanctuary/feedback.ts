import type { Game, GameEvent } from '@salterio/core/sanctuary/state';

import { playSound, type SoundName } from '@/features/games/sounds';
import { haptics } from '@/lib/haptics';

/** From most to least important: a turn plays one sound. */
const SOUNDS: [SoundName, GameEvent['kind'][]][] = [
  ['wrong', ['hurt']],
  ['trumpet', ['blast']],
  ['right', ['bossHit', 'open']],
  ['wonder', ['scroll', 'shield', 'stillness', 'manna']],
  ['pickUp', ['key', 'animal', 'trumpet', 'pebble', 'lamp']],
  ['thud', ['blocked', 'push']],
  ['whoosh', ['sling', 'spear']],
  ['splash', ['splash', 'wave']],
  ['spark', ['spark', 'mark']],
  ['rumble', ['lightning', 'boulder', 'quake']],
  ['alert', ['alert']],
];

/** The sound and the vibration of the turn just played. */
export function giveFeedback({ status, events }: Game): void {
  const has = (kind: GameEvent['kind']) => events.some((event) => event.kind === kind);
  const playing = SOUNDS.find(([, kinds]) => kinds.some(has))?.[0];
  const sound = ({ won: 'fanfare', lost: 'defeat', playing } as const)[status];
  if (sound) playSound(sound);

  if (has('hurt')) haptics.failure();
  else if (status === 'won' || has('bossHit')) haptics.success();
  else if (sound === 'pickUp' || sound === 'spark') haptics.select();
}
