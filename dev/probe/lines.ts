import { readFile } from 'node:fs/promises';

/** Turns command-line arguments into the JSON lines to print. */
export type Probe = (args: string[]) => AsyncIterable<object>;

/** Gives each file's lines, or `{file, error}` for one that is refused. */
export async function* linesPerFile(
  files: string[],
  read: (bytes: Uint8Array, file: string) => object[] | Promise<object[]>,
): AsyncIterable<object> {
  for (const file of files) {
    try {
      for (const line of await read(await readFile(file), file)) yield { file, ...line };
    } catch (error) {
      yield { file, error: error instanceof Error ? error.message : String(error) };
    }
  }
}
