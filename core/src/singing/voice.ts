import { median } from './score';
import { clamp } from '../clamp';

/** The middle of an untrained voice's easy range, as a MIDI note. */
export const VOICE_CENTRES = { bass: 50, tenor: 55, alto: 62, soprano: 66 } as const;
export type VoiceType = keyof typeof VOICE_CENTRES;
export const VOICE_TYPES = Object.keys(VOICE_CENTRES) as VoiceType[];

export function nearestVoiceType(centre: number): VoiceType {
  const distance = (type: VoiceType) => Math.abs(VOICE_CENTRES[type] - centre);
  return VOICE_TYPES.reduce((best, type) => (distance(type) < distance(best) ? type : best));
}

/** What the pitch detector listens for: from a low bass to a child's top notes. */
export const VOICE_RANGE = { lowestHertz: 70, highestHertz: 1400 };

/** 1.5 s of readings. */
const HELD_READINGS = 30;
const HELD_SHARE = 0.8;
const [LOWEST_CENTRE, HIGHEST_CENTRE] = [47, 72];
/** Asked for an easy note, people sing near their speaking pitch, below the middle of their range. */
const CENTRE_ABOVE_EASY_NOTE = 2;

/** The centre of the singer's range, once the latest readings hold one note; else null. */
export function centreOfHeldNote(readings: readonly (number | null)[]): number | null {
  const sung = readings.slice(-HELD_READINGS).filter((midi) => midi !== null);
  const note = median(sung);
  const near = sung.filter((midi) => Math.abs(midi - note) <= 1);
  if (near.length < HELD_SHARE * HELD_READINGS) return null;
  const centre = Math.round(note) + CENTRE_ABOVE_EASY_NOTE;
  return clamp(centre, LOWEST_CENTRE, HIGHEST_CENTRE);
}
