import type { Chart } from '@salterio/core/chart/model';
import { type Key, semitonesBetween, transposeKey } from '@salterio/core/music/key';
import { useState } from 'react';

import { type Choices, songViewActions, useSongSetup } from './store';

/** A key that came with a link is shown, but remembered only once the reader changes something. */
export function useSongChoices(songId: string, chart: Chart, keyInLink: Key | null) {
  const remembered = useSongSetup(songId, chart);
  const [linked, setLinked] = useState(keyInLink);

  function choose(choices: Choices) {
    songViewActions.choose(songId, linked ? { key: linked, ...choices } : choices);
    setLinked(null);
  }

  function transpose(semitones: number) {
    if (linked) choose({});
    songViewActions.transpose(songId, chart, semitones);
  }

  const setup = linked
    ? { ...remembered, key: transposeKey(chart.key, semitonesBetween(chart.key, linked)) }
    : remembered;
  return { setup, choose, transpose };
}
