/** In letters, among all the texts. */
export const longestWordLength = (texts: readonly string[]) =>
  Math.max(
    ...texts
      .join(' ')
      .split(' ')
      .map((word) => word.length),
  );
