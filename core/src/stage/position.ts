import { clamp } from '../clamp';
import type { StagePosition } from '../contracts/stage';

type Items = readonly { id: string }[];

export const topOf = (items: Items, itemIndex: number): StagePosition => ({
  itemId: items[itemIndex]?.id ?? null,
  itemIndex,
  sectionIndex: 0,
  chordIndex: 0,
});

export const TOP_OF_LIST = topOf([], 0);

/** A position in the list as it now stands. A song that is gone gives way to the one after it. */
export function locate(items: Items, position: StagePosition): StagePosition {
  const { itemId, sectionIndex, chordIndex } = position;
  const itemIndex = items.findIndex(({ id }) => id === itemId);
  if (itemIndex >= 0) return { itemId, itemIndex, sectionIndex, chordIndex };
  return topOf(items, clamp(position.itemIndex, 0, items.length - 1));
}

export const samePlace = (a: StagePosition, b: StagePosition) =>
  a.itemId === b.itemId && a.sectionIndex === b.sectionIndex && a.chordIndex === b.chordIndex;
