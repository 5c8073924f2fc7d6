import { minorsByLetterCase } from './letter-case';
import type { Language } from '../../contracts/common';
import type { Chord } from '../../music/chord';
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
  author: string;
  /** Under a stated capo the chords are shapes, and sound that much higher. */
  statedCapo: number;
  /** The key of those shapes, where the file names it apart from the sounding key. */
  shapeKey: Key | null;
};

export const emptyDraft = (): Draft => ({
  title: '',
  artist: '',
  author: '',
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

/** The artist is whoever the file names first; an author beside an artist is a credit. */
function attribution({ artist, author, credits }: Draft): Pick<Chart, 'artist' | 'credits'> {
  if (artist && author && author !== artist) {
    return {
      artist,
      credits: { [credits.composer ? 'lyricist' : 'composer']: author, ...credits },
    };
  }
  if (artist || author) return { artist: artist || author, credits };
  const { subtitle, ...others } = credits;
  return { artist: subtitle ?? credits.lyricist ?? credits.composer ?? '', credits: others };
}

/** Infers what the file leaves out, and turns shapes under a capo into sounding chords. */
export function finishDraft(draft: Draft): Chart {
  const { statedCapo, shapeKey, author, ...stated } = draft;
  const typed = chordsOf(draft);
  const correct = minorsByLetterCase(typed);
  const sections = correct ? mapChords(draft.sections, correct) : draft.sections;
  const written: Chart = {
    ...stated,
    ...attribution(draft),
    sections,
    key: keyOfChords(draft, correct ? typed.map(correct) : typed),
    language: draft.language ?? languageOf(draft.title, sections),
  };
  return statedCapo ? { ...transposeChart(written, statedCapo), capo: statedCapo } : written;
}
