import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import type { Key } from '@salterio/core/music/key';
import { useState } from 'react';

import { useFollow } from '@/features/follow/use-follow';
import { useMelody } from '@/features/melody/use-melody';

/** The chord being played: by the melody while it sounds, or else by whoever is being followed. */
export function usePlayhead(chart: Chart, soundingKey: Key) {
  const [followed, setFollowed] = useState<ChartPosition | null>(null);
  const moveTo = (position: ChartPosition) => setFollowed(position);
  const follow = useFollow({ chart, soundingKey, position: followed, onMove: moveTo });
  const melody = useMelody(chart, soundingKey);
  // Following starts from the top each time.
  if (!follow.on && followed) setFollowed(null);
  return { follow, melody, moveTo, position: melody.position ?? followed };
}
