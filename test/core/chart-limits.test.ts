import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { BULKY_CHARTS } from '../support/bulky-charts';
import { seedOr } from '../support/seed';

const SEED = seedOr(11);
const DRAWN_FILES = 20;
const HEAP_MB = 256;
/** Many times what linear work takes on a slow machine. */
const CAP_MS = 240_000;

test(
  'the largest files of every awkward kind are read within a cap on time and memory',
  async () => {
    const script = `${import.meta.dirname}/../support/fuzz-charts.ts`;
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [`--max-old-space-size=${HEAP_MB}`, '--import=tsx', script, `${SEED}`, `${DRAWN_FILES}`],
      { timeout: CAP_MS },
    );
    expect(stdout.trim().split('\n')).toHaveLength(Object.keys(BULKY_CHARTS).length + DRAWN_FILES);
  },
  2 * CAP_MS,
);
