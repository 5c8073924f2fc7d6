const MAX_REMEMBERED = 4096;

/** Remembers answers by text. Songs repeat a few chords endlessly; junk cannot grow it for ever. */
export function memoize<Value>(compute: (text: string) => Value | null) {
  const known = new Map<string, Value | null>();
  return (text: string): Value | null => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size === MAX_REMEMBERED) known.clear();
      known.set(text, (value = compute(text)));
    }
    return value;
  };
}
