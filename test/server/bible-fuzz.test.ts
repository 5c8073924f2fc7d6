import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const HEAP_MB = 192;

/** Many times what the run needs, so that only a hang reaches it. */
const CAP_MS = 150_000;

test(
  'the Bible and reference readers outlast seeded and oversized input',
  { timeout: 2 * CAP_MS },
  async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [`--max-old-space-size=${HEAP_MB}`, '--import', 'tsx', 'test/support/bible-fuzz.ts'],
      { timeout: CAP_MS },
    );
    expect(JSON.parse(stdout), 'every outcome was reached').toEqual([
      'OSIS',
      'USFX',
      'Zefania',
      'no-such-chapter',
      'no-such-verse',
      'not-a-reference',
      'passage',
      'refused',
    ]);
  },
);
