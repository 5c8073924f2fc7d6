import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { createScratchFolder, expo } from '../support/command';

// Hermes's compiler refuses syntax that a phone cannot run. It has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

/** The project's own files behind the bundles in a folder, by their source maps. */
async function sourcesOf(folder) {
  const maps = (await readdir(folder, { recursive: true })).filter((file) => file.endsWith('.map'));
  const texts = await Promise.all(maps.map((file) => readFile(join(folder, file), 'utf8')));
  return texts
    .flatMap((text) => JSON.parse(text).sources)
    .filter((source) => !source.includes('node_modules'));
}

const unshippable = (sources) =>
  sources.filter((source) => /(^|\/)(dev|test|bench|content\/bible)\//.test(source));

test.each(['android', 'ios', 'web'])('the %s bundle holds only what ships', async (platform) => {
  const { path, remove } = await createScratchFolder();
  onTestFinished(remove);
  await expo('export', '-p', platform, ...BYTECODE, '--source-maps', '--output-dir', path);

  const sources = await sourcesOf(path);
  expect(sources).toContain('/src/main.tsx');
  expect(unshippable(sources)).toEqual([]);
  expect(sources.some((source) => source.includes('.web.'))).toBe(platform === 'web');
});

test('the server bundle holds only what ships', async () => {
  const sources = await sourcesOf('server/dist');
  expect(sources).toContain('../src/main.ts');
  expect(unshippable(sources)).toEqual([]);
});
