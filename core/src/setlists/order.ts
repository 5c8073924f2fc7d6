import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { clamp } from '../clamp';
import { MAX_POSITION_LENGTH } from '../rules/setlists';

type Placed = { id: string; position: string };

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

export function isPosition(text: string): boolean {
  if (text.length > MAX_POSITION_LENGTH || !/^[A-Za-z][0-9A-Za-z]+$/.test(text)) return false;
  try {
    generateKeyBetween(text, null);
    return true;
  } catch {
    return false;
  }
}

/** Two people who add at once choose the same position, and the ids then decide. */
export const inOrder = <Item extends Placed>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => compare(a.position, b.position) || compare(a.id, b.id));

/**
 * What to save so that `item`, new or not, stands at `index` of the ordered `items`. That is the
 * item alone, unless it lands between equal positions, which have no room between them.
 */
export function placeAt<Item extends Placed>(
  items: readonly Item[],
  item: Omit<Item, 'position'>,
  index: number,
) {
  const others = items.filter(({ id }) => id !== item.id);
  const start = clamp(index, 0, others.length);
  const before = others[start - 1]?.position ?? null;
  let end = start;
  while (others[end]?.position === before) end++;

  const moved = [item, ...others.slice(start, end)];
  const positions = generateNKeysBetween(before, others[end]?.position ?? null, moved.length);
  return moved.map((each, place) => ({ ...each, position: positions[place] }));
}
