import { execFile, type ExecFileOptions } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const npm = (args: string[], options: ExecFileOptions = {}) =>
  promisify(execFile)('npm', args, { maxBuffer: 2 ** 26, ...options, encoding: 'utf8' });

export const expo = (...args: string[]) => npm(['run', '-s', 'expo', '--', ...args]);

export async function createScratchFolder() {
  const path = await mkdtemp(join(tmpdir(), 'salterio-'));
  return { path, remove: () => rm(path, { recursive: true }) };
}
