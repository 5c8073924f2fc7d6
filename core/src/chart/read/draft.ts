import type { Language } from '../../contracts/common';
import { type Chord, parseChord, spellChord } from '../../music/chord';
import { type Key, transposeKey } from '../../music/key';
import { inferKey, keyFit } from '../infer-key';
import { inferLanguage } from '../infer-language';
import { lyricLines } from '../lyrics';
import type { Chart, Section } from '../model';
import { chordsOf } from '../positions';
import { mapChords, transposeChart } from '../transpose';

/** A song as its file states it, before anything is inferred. */
export type Draft = Omit<Chart, 'key' | 'language'> & {
  key: Key | null;
  language: Language | null;
  /** Under a stated capo the chords are shapes, and sound that much higher. */
  statedCapo: number;
  /** The key of those shapes, where the file names it apart from the sounding key. */
  shapeKey: Key | null;
};

export const emptyDraft = (): Draft => ({
  title: '',
  artist: '',
  key: null,
  shapeKey: null,
  capo: 0,
  statedCapo: 0,
  language: null,
  category: null,
  tempo: null,
  time: '',
  themes: [],
  credits: {},
  directives: [],
  sections: [],
});

const isLowerCase = ({ style }: Chord) => style === 'lowerSolfege' || style === 'lowerLetter';

/** Some books write `DO la FA SOL` for C Am F G: both cases appear, and no chord says `m`. */
function lowerCaseMeansMinor(chords: Chord[]): boolean {
  return (
    chords.some(isLowerCase) &&
    !chords.every(isLowerCase) &&
    !chords.some(({ quality }) => quality.third === 3 && quality.fifth === 7)
  );
}

function asMinor(chord: Chord): Chord {
  if (!isLowerCase(chord) || chord.quality.third === 3) return chord;
  const minor = parseChord(spellChord({ ...chord, suffix: `m${chord.suffix}` }, chord.style));
  return minor ? { ...minor, text: chord.text, minorByCase: true } : chord;
}

const CLEARLY_BETTER_FIT = 0.1;

/** Beside a capo, some files state the key of the shapes and others the key that sounds. */
function keyOfChords({ key, shapeKey, statedCapo }: Draft, chords: Chord[]): Key {
  if (shapeKey) return shapeKey;
  if (!key) return inferKey(chords);
  if (statedCapo === 0) return key;
  const fit = keyFit(chords);
  const lowered = transposeKey(key, -statedCapo);
  return fit(lowered) > fit(key) + CLEARLY_BETTER_FIT ? lowered : key;
}

const SECTIONS_SAMPLED = 4;

function languageOf(title: string, sections: Section[]): Language {
  const sample = lyricLines({ sections: sections.slice(0, SECTIONS_SAMPLED) });
  return inferLanguage(
    [title, ...(sample.length > 3 ? sample : lyricLines({ sections }))].join(' '),
  );
}

/** Infers what the file leaves out, and turns shapes under a capo into sounding chords. */
export function finishDraft(draft: Draft): Chart {
  const { statedCapo, shapeKey, ...stated } = draft;
  let { sections } = draft;
  let chords = chordsOf(draft);
  if (lowerCaseMeansMinor(chords)) {
    sections = mapChords(sections, asMinor);
    chords = chordsOf({ sections });
  }
  const written: Chart = {
    ...stated,
    sections,
    key: keyOfChords(draft, chords),
    language: draft.language ?? languageOf(draft.title, sections),
  };
  return statedCapo ? { ...transposeChart(written, statedCapo), capo: statedCapo } : written;
}
