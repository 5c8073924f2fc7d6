import { type Chord, parseChord, spellChord } from '../../music/chord';

const isLowerCase = ({ style }: Chord) => style === 'lowerSolfege' || style === 'lowerLetter';

function asMinor(chord: Chord, extensions: string): Chord {
  const minor = parseChord(spellChord({ ...chord, suffix: `m${extensions}` }, chord.style));
  return minor ? { ...minor, text: chord.text, typedSuffix: chord.suffix } : chord;
}

/**
 * Where no chord says `m`, letter case may: some books write `DO la FA` for C Am F, and a chart
 * typed in capitals has `DO LAM FA`. Gives the correction for such a chart, and null for others.
 */
export function minorsByLetterCase(chords: Chord[]): ((chord: Chord) => Chord) | null {
  if (chords.some(({ quality }) => quality.third === 3 && quality.fifth === 7)) return null;
  if (chords.some(isLowerCase) && !chords.every(isLowerCase)) {
    return (chord) => (isLowerCase(chord) ? asMinor(chord, chord.suffix) : chord);
  }
  if (chords.some(({ suffix }) => suffix === 'M') && chords.some(({ suffix }) => suffix === '')) {
    return (chord) =>
      /^M(?!A)/.test(chord.suffix) ? asMinor(chord, chord.suffix.slice(1)) : chord;
  }
  return null;
}
