import guitar from '@tombatossals/chords-db/lib/guitar.json';

import type { Chord } from './chord';
import {
  barresOf,
  effort,
  type GuitarShape,
  meetsGoal,
  MUTED,
  OPEN_STRINGS,
  searchShape,
  type ToneGoal,
  toneSet,
} from './fretboard';
import { pitchClass } from './note';
import { bassPitch, playedTones } from './voicing';
import type { Language } from '../contracts/common';

type ListedChord = { positions: (GuitarShape & { baseFret: number })[] };

/** The book's chords for each root, from C. */
const BOOK: ListedChord[][] = Object.values(guitar.chords);

const shapeOf = (frets: string, fingers: string, raised = 0): GuitarShape => ({
  frets: [...frets].map((fret) => (fret === 'x' ? MUTED : Number(fret) + raised)),
  fingers: [...fingers].map(Number),
});

/** What players really use where the book leads with a rarity, or has nothing. */
const CUSTOMARY = [
  shapeOf('x35543', '013421'),
  shapeOf('355333', '134111'),
  shapeOf('x46664', '012341'),
  shapeOf('x68886', '012341'),
  shapeOf('x6444x', '031110'),
  shapeOf('x4222x', '031110'),
  shapeOf('4x245x', '201340'),
  shapeOf('3x321x', '304210'),
  ...[0, 1, 2, 3].map((raised) => shapeOf('133xxx', '134000', raised)),
  ...[0, 1, 2, 3, 4, 5].map((raised) => shapeOf('x133xx', '013400', raised)),
  shapeOf('022xxx', '012000'),
  shapeOf('x022xx', '001200'),
];

/** A shape from the book wins unless a searched one is this much easier. */
const FAMILIARITY = 3.5;
const EASY_ENOUGH = 9;

/** The book's names are not ours and a few of its shapes are wrong, so only their notes count. */
function listedShape(root: number, goal: ToneGoal): GuitarShape | undefined {
  const found: { shape: GuitarShape; cost: number }[] = [];
  for (const { positions } of BOOK[root]) {
    positions.forEach(({ baseFret, ...listed }, rank) => {
      const frets = listed.frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret));
      // Its barres often cover a string below the bass.
      const bassString = frets.findIndex(
        (fret, string) => fret !== MUTED && (OPEN_STRINGS[string] + fret) % 12 === goal.bass,
      );
      if (bassString < 0 || bassString > 2) return;
      if (!meetsGoal(frets.fill(MUTED, 0, bassString), goal)) return;
      const fingers = listed.fingers.map((finger, string) => (frets[string] > 0 ? finger : 0));
      if (!isFingered({ frets, fingers })) return;
      // Its first shape of a chord is the one that everybody learns.
      found.push({
        shape: { frets, fingers },
        cost: effort({ frets, fingers }) + Math.min(rank, 1),
      });
    });
  }
  return found.sort((a, b) => a.cost - b.cost).at(0)?.shape;
}

/** Each held string has a finger, no finger is on two frets, and no barre covers a lower note. */
function isFingered({ frets, fingers }: GuitarShape): boolean {
  const barres = barresOf({ frets, fingers });
  return frets.every((fret, string) => {
    if (fret === MUTED) return true;
    if (barres.some((barre) => barre.from < string && string < barre.to && fret < barre.fret))
      return false;
    return fret === 0 || (fingers[string] > 0 && frets[fingers.indexOf(fingers[string])] === fret);
  });
}

function findShape(chord: Chord, language: Language): GuitarShape {
  const all = playedTones(chord, language, 12);
  const hasSpareFifth = all.length > 3 && chord.quality.fifth === 7 && chord.bass === null;
  // Each round asks for one tone fewer; the bass alone can always be played.
  for (let count = all.length - Number(hasSpareFifth); ; count--) {
    const needed = toneSet(playedTones(chord, language, count));
    const goal = { bass: bassPitch(chord), needed, allowed: toneSet(all) };
    const customary = CUSTOMARY.find(({ frets }) => meetsGoal(frets, goal));
    if (customary) return customary;
    const listed = listedShape(pitchClass(chord.root), goal);
    if (listed && effort(listed) <= EASY_ENOUGH) return listed;
    const searched = searchShape(goal);
    if (listed && (!searched || effort(listed) <= effort(searched) + FAMILIARITY)) return listed;
    if (searched) return searched;
  }
}

const shapes = new Map<string, GuitarShape>();

/** The easiest way to play a chord with its bass lowest and no foreign note. */
export function guitarShape(chord: Chord, language: Language): GuitarShape {
  const sound = `${pitchClass(chord.root)}:${playedTones(chord, language, 12)}`;
  let shape = shapes.get(sound);
  if (!shape) shapes.set(sound, (shape = findShape(chord, language)));
  return shape;
}
