import { lt, type Column } from 'drizzle-orm';
import { bigint } from 'drizzle-orm/pg-core';

/** A row's place in the order of creation. Unlike a time, no two rows share it. */
export const ordinal = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();

export const olderThan = (column: Column, cursor: string | undefined) =>
  cursor === undefined ? undefined : lt(column, Number(cursor));

/** Makes a page of rows that were read with a limit of `size + 1`. */
export function pageFrom<Row extends { ordinal: number }, Item>(
  rows: Row[],
  size: number,
  describe: (row: Row) => Item,
) {
  return {
    items: rows.slice(0, size).map(describe),
    next: rows.length > size ? String(rows[size - 1].ordinal) : null,
  };
}
