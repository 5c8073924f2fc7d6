// Records a three-star game of each level for the tests: npx tsx dev/sanctuary/record.ts [LEVEL…]
import { SANCTUARY_LEVELS } from '@salterio/server/features/games/content';
import { readFileSync, writeFileSync } from 'node:fs';

import { solve } from './solver';

const file = new URL('../../test/fixtures/sanctuary-moves.json', import.meta.url);
const recorded: Record<number, string> = JSON.parse(readFileSync(file, 'utf8'));
const chosen = process.argv.slice(2).map(Number);

for (const level of SANCTUARY_LEVELS) {
  if (chosen.length > 0 && !chosen.includes(level.number)) continue;
  const moves = solve(level);
  console.log(`${level.number} ${level.title.es}: ${moves ?? 'no solution found'}`);
  if (moves) recorded[level.number] = moves;
  else process.exitCode = 1;
}
writeFileSync(file, `${JSON.stringify(recorded, null, 2)}\n`);
