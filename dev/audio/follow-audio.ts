import type { Pcm } from '@salterio/core/audio/pcm';
import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { createFollower } from '@salterio/core/follow/follower';

import { microphonePieces } from './pieces';

export type TimedPosition = [seconds: number, section: number, chord: number];

/** Where follow mode stands every 0.1 s of this audio. `deaf` leaves it only timed scrolling. */
export function followAudio(chart: Chart, pcm: Pcm, { deaf = false } = {}): TimedPosition[] {
  let position: ChartPosition = { sectionIndex: 0, chordIndex: 0 };
  const follower = createFollower(chart, { onMove: (moved) => (position = moved) });
  if (!follower) throw new Error('The chart has no chords');
  position = follower.moveTo(position);

  const stream = follower.listen(pcm.sampleRate);
  return Array.from(microphonePieces(pcm), ({ samples, seconds }): TimedPosition => {
    if (deaf) follower.passUnheard(samples.length / pcm.sampleRate);
    else stream.push(samples);
    return [seconds, position.sectionIndex, position.chordIndex];
  }).filter((_, piece) => piece % 2 === 1);
}
