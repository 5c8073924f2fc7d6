/** `least` wins when the bounds cross, as they do for an index into an empty list. */
export const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));
