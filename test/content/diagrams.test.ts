import { distinctChords } from '@salterio/core/chart/positions';
import { chartInKey } from '@salterio/core/chart/transpose';
import { allKeys } from '@salterio/core/music/key';
import { expect, test } from 'vitest';

import { catalog } from './catalog';
import { expectPlayable } from '../support/playable';

test.each(catalog)('$file draws every chord on three instruments in twelve keys', ({ chart }) => {
  for (const key of allKeys(chart.key.minor)) {
    const chords = distinctChords(chartInKey(chart, key));
    expect(chords.length).toBeGreaterThan(1);
    for (const chord of chords) expectPlayable(chord, chart.language);
  }
});
