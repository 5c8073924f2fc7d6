import type { Step } from './route';

/** The chords that one account of the performance has been through, latest first. */
type Played = { sameMusic: number; beats: number; before: Played | null };

/** What one account of the performance believes about its rhythm when a chord begins. */
export type Rhythm = {
  beatsPerBar: number;
  beatSeconds: number;
  /** The variance of the tempo, as a share of it. */
  tempoDoubt: number;
  /** The beat of the bar, from 0, or null when that is unknown. */
  beat: number | null;
  played: Played | null;
};

/** The lengths that a chord may have. A chart does not write them. */
export type Lengths = { beats: number; chance: number; seconds: number; spread: number }[];

const FIRST_TEMPO_DOUBT = 0.005;
const TEMPO_DRIFT_PER_SECOND = 0.0001;
/** How closely a change of chord is played and heard, as a variance in seconds. */
const CHANGE_DOUBT = 0.008;
/** A logistic curve's scale for a standard deviation of 1. */
const LOGISTIC_SCALE = 0.55;

// Odds of a length against one bar, which has 1.
const HALF_BAR = 0.6;
const PART_OF_BAR = 0.1;
const TWO_BARS = 0.3;
const MORE_BARS = 0.05;
const OFF_THE_BAR_LINE = 0.1;
/** Each recent chord makes its own length likelier. */
const HABIT = 0.15;
const RECENT_CHORDS = 16;
const REMEMBERED_CHORDS = 200;

/** The chance that a chord lasts as it did in an earlier verse. */
const AS_BEFORE = 0.8;
/** The chance of a length off the beat altogether, such as a fermata. */
const FREE_LENGTH = 0.03;

export function firstRhythm(beatsPerBar: number, beatSeconds: number): Rhythm {
  return { beatsPerBar, beatSeconds, tempoDoubt: FIRST_TEMPO_DOUBT, beat: 0, played: null };
}

export function likelyLengths(step: Step, rhythm: Rhythm): Lengths {
  const { beatsPerBar: bar, beat, beatSeconds, tempoDoubt } = rhythm;
  const half = Math.ceil(bar / 2);
  const odds = new Map<number, number>();
  for (let beats = 1; beats < bar; beats++) odds.set(beats, PART_OF_BAR);
  odds
    .set(bar + half, MORE_BARS)
    .set(3 * bar, MORE_BARS)
    .set(4 * bar, MORE_BARS);
  odds
    .set(half, HALF_BAR)
    .set(bar, 1)
    .set(2 * bar, TWO_BARS);
  if (beat) odds.set(bar - beat, 1);

  let before = 0;
  let played = rhythm.played;
  for (let age = 0; played && age < REMEMBERED_CHORDS; age++, played = played.before) {
    if (age < RECENT_CHORDS) odds.set(played.beats, (odds.get(played.beats) ?? 0) + HABIT);
    else if (before) break;
    if (played.sameMusic === step.sameMusic) before ||= played.beats;
  }

  let total = 0;
  const lengths: Lengths = [];
  odds.forEach((plain, beats) => {
    const isOff = beat !== null && (beat > 0 || step.endsLine) && (beat + beats) % bar !== 0;
    const chance = isOff ? plain * OFF_THE_BAR_LINE : plain;
    const seconds = beats * beatSeconds;
    const spread = LOGISTIC_SCALE * Math.sqrt(CHANGE_DOUBT + tempoDoubt * seconds * seconds);
    lengths.push({ beats, chance, seconds, spread });
    total += chance;
  });
  const recalled = before ? AS_BEFORE : 0;
  for (const length of lengths) {
    const chance =
      ((1 - recalled) * length.chance) / total + (length.beats === before ? recalled : 0);
    length.chance = (1 - FREE_LENGTH) * chance;
  }
  return lengths;
}

const freeSurvival = (rhythm: Rhythm, seconds: number) =>
  FREE_LENGTH / (1 + (seconds / (rhythm.beatsPerBar * rhythm.beatSeconds)) ** 2);

/** The chance that a chord lasts longer than this. */
export function survival(lengths: Lengths, rhythm: Rhythm, seconds: number): number {
  let chance = freeSurvival(rhythm, seconds);
  for (let i = 0; i < lengths.length; i++) {
    const length = lengths[i];
    chance += length.chance / (1 + Math.exp((seconds - length.seconds) / length.spread));
  }
  return chance;
}

/** The rhythm after a chord that lasted this long: a Kalman step on the tempo. */
export function rhythmAfter(step: Step, lengths: Lengths, rhythm: Rhythm, seconds: number): Rhythm {
  let likeliest = null;
  let highest = freeSurvival(rhythm, seconds - 0.5) - freeSurvival(rhythm, seconds + 0.5);
  for (const length of lengths) {
    const distance = Math.cosh((seconds - length.seconds) / (2 * length.spread));
    const density = length.chance / (4 * length.spread * distance * distance);
    if (density > highest) [likeliest, highest] = [length, density];
  }

  const doubt = rhythm.tempoDoubt + TEMPO_DRIFT_PER_SECOND * seconds;
  if (!likeliest) {
    return { ...rhythm, beat: step.endsLine ? 0 : null, tempoDoubt: FIRST_TEMPO_DOUBT };
  }
  const { beats } = likeliest;
  const gain = doubt / (doubt + CHANGE_DOUBT / likeliest.seconds ** 2);
  const counted = rhythm.beat === null ? null : (rhythm.beat + beats) % rhythm.beatsPerBar;
  return {
    beatsPerBar: rhythm.beatsPerBar,
    beatSeconds: rhythm.beatSeconds + gain * (seconds / beats - rhythm.beatSeconds),
    tempoDoubt: (1 - gain) * doubt,
    beat: step.endsLine ? (counted ? null : 0) : counted,
    played: { sameMusic: step.sameMusic, beats, before: rhythm.played },
  };
}
