/** Standard tuning as MIDI notes, from the low E. */
export const OPEN_STRINGS = [40, 45, 50, 55, 59, 64];
export const MUTED = -1;

export type GuitarShape = {
  /** For each string from the low E: its fret, 0 when open, or `MUTED`. */
  frets: number[];
  /** For each string: 1 (index) to 4, or 0. One finger on several strings is a barre. */
  fingers: number[];
};

/** Pitch classes as sets of twelve bits: a shape sounds all of `needed` and only `allowed`. */
export type ToneGoal = { bass: number; needed: number; allowed: number };

export const toneSet = (tones: number[]) =>
  tones.reduce((set, tone) => set | (1 << (tone % 12)), 0);

/** The MIDI notes of the strings that sound, from the low E. */
export const soundedNotes = (frets: number[]) =>
  frets.flatMap((fret, string) => (fret === MUTED ? [] : OPEN_STRINGS[string] + fret));

export function meetsGoal(frets: number[], { bass, needed, allowed }: ToneGoal): boolean {
  let tones = 0;
  let lowest = Infinity;
  for (let string = 0; string < frets.length; string++) {
    if (frets[string] === MUTED) continue;
    const note = OPEN_STRINGS[string] + frets[string];
    tones |= 1 << (note % 12);
    lowest = Math.min(lowest, note);
  }
  return lowest % 12 === bass && (tones & needed) === needed && (tones & ~allowed) === 0;
}

export type Barre = { fret: number; from: number; to: number };

export function barresOf({ frets, fingers }: GuitarShape): Barre[] {
  return [1, 2, 3, 4].flatMap((finger) => {
    const [from, to] = [fingers.indexOf(finger), fingers.lastIndexOf(finger)];
    return to > from && frets[from] === frets[to] ? { fret: frets[from], from, to } : [];
  });
}

/** Lower for shapes that are near the nut, compact, full and free of barres. */
export function effort(shape: GuitarShape): number {
  const { frets } = shape;
  const held = frets.filter((fret) => fret > 0);
  const highest = Math.max(0, ...held);
  const stretch = highest - Math.min(highest, ...held);
  const first = frets.findIndex((fret) => fret !== MUTED);
  const last = frets.findLastIndex((fret) => fret !== MUTED);
  const skipped = frets.slice(first, last).filter((fret) => fret === MUTED).length;
  const opensFarUp = highest > 4 && frets.includes(0);
  return (
    highest +
    (stretch > 2 ? 2.5 : 0) +
    barresOf(shape).length * 0.8 +
    first * 0.7 +
    (frets.length - 1 - last) * 1.5 +
    skipped * 2.5 +
    (opensFarUp ? 3 : 0)
  );
}

/** Lays the fingers from the lowest fret up, with a barre when four are too few. */
function fingered(frets: number[]): GuitarShape | null {
  const held = frets
    .map((fret, string) => ({ fret, string }))
    .filter(({ fret }) => fret > 0)
    .sort((a, b) => a.fret - b.fret);
  const hasBarre = held.length > 4;
  if (hasBarre && frets.slice(held[0].string).includes(0)) return null;

  const fingers = frets.map(() => 0);
  let finger = 0;
  held.forEach(({ fret, string }, index) => {
    // One finger a fret, as far as the fingers still needed allow.
    const reach = Math.min(fret - held[0].fret + 1, 5 - (held.length - index));
    finger = hasBarre && fret === held[0].fret ? 1 : Math.max(finger + 1, reach);
    fingers[string] = finger;
  });
  return finger <= 4 ? { frets: [...frets], fingers } : null;
}

const HAND_FRETS = 4;
const HIGHEST_POSITION = 12;

/** The easiest shape that meets the goal anywhere on the neck, or null. */
export function searchShape(goal: ToneGoal): GuitarShape | null {
  let best: GuitarShape | null = null;
  let bestEffort = Infinity;
  const frets = OPEN_STRINGS.map(() => MUTED);

  function place(string: number, position: number, hasBass: boolean) {
    if (string === frets.length) {
      const shape = meetsGoal(frets, goal) ? fingered(frets) : null;
      if (shape && effort(shape) < bestEffort) [best, bestEffort] = [shape, effort(shape)];
      return;
    }
    for (let fret = 0; fret < position + HAND_FRETS; fret = Math.max(fret + 1, position)) {
      const tone = (OPEN_STRINGS[string] + fret) % 12;
      if (hasBass ? !(goal.allowed & (1 << tone)) : tone !== goal.bass) continue;
      frets[string] = fret;
      place(string + 1, position, true);
    }
    frets[string] = MUTED;
    place(string + 1, position, hasBass);
  }

  // A shape costs at least its highest fret, so positions further up cannot win.
  for (let position = 1; position <= HIGHEST_POSITION; position++) {
    if (position + HAND_FRETS - 1 < bestEffort) place(0, position, false);
  }
  return best;
}
