const MAX_NAME_LETTERS = 60;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A title as a file name that every system accepts, without an extension. */
export function fileNameOf(title: string): string {
  const plain = title.replace(/[\0-\x1f\x7f/\\:*?"<>|.#%\s]+/g, ' ').trim();
  const name = [...plain].slice(0, MAX_NAME_LETTERS).join('').trim();
  return !name || RESERVED_ON_WINDOWS.test(name) ? `Salterio ${name}`.trim() : name;
}
