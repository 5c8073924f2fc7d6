import type { Exercise } from './level';
import type { Pcm } from '../audio/pcm';
import { renderNotes } from '../audio/synth';

export const COUNT_IN_BEATS = 4;

/** Enough for a sung melody's overtones, and quick to render on a phone. */
const GUIDE_SAMPLE_RATE = 11025;
const CLICK = { midi: 96, seconds: 0.03, gain: 0.4 };

export const countInSeconds = (exercise: Exercise) => COUNT_IN_BEATS * exercise.beatSeconds;

/** The melody, heard before singing and never during it, where it would earn the points. */
export const renderGuide = (exercise: Exercise): Pcm =>
  renderNotes(exercise.notes, { timbre: 'organ', sampleRate: GUIDE_SAMPLE_RATE });

/** Four clicks, with the starting note under the first two so that its echo dies in time. */
export function renderCountIn({ notes, beatSeconds }: Exercise): Pcm {
  const clicks = Array.from({ length: COUNT_IN_BEATS }, (_, beat) => ({
    ...CLICK,
    startSeconds: beat * beatSeconds,
  }));
  return renderNotes([
    { midi: notes[0].midi, startSeconds: 0, seconds: 2 * beatSeconds },
    ...clicks,
  ]);
}
