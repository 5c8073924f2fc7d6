import type { Pcm } from '@salterio/core/audio/pcm';
import { createPitchDetector, type PitchReading } from '@salterio/core/audio/pitch-detector';

import { microphonePieces } from './pieces';

/** What the tuner reads when it hears this audio. */
export function readPitch(pcm: Pcm): PitchReading[] {
  const readings: PitchReading[] = [];
  const detector = createPitchDetector({
    sampleRate: pcm.sampleRate,
    onReading: (reading) => readings.push(reading),
  });
  for (const piece of microphonePieces(pcm)) detector.push(piece.samples);
  return readings;
}
