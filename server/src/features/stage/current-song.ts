import { itemChart } from '@salterio/core/setlists/item-chart';
import { locate } from '@salterio/core/stage/position';
import { and, eq } from 'drizzle-orm';

import { stageStates } from './tables';
import type { Db } from '../../db/connect';
import { itemsOf } from '../setlists/access';
import { songs } from '../songs/tables';
import { visibleTo } from '../songs/visibility';

const stageOf = (db: Db, setlistId: string) =>
  db.select().from(stageStates).where(eq(stageStates.setlistId, setlistId));

/**
 * Where the band is, or null when the list is empty or the viewer may not read that song. The
 * position counts in `chart`, whose sections are in the item's order.
 */
export async function currentStageSong(db: Db, setlistId: string, viewerId: string) {
  const [stage] = await stageOf(db, setlistId);
  const items = await itemsOf(db, setlistId);
  if (!stage || items.length === 0) return null;
  const { itemIndex, sectionIndex, chordIndex } = locate(items, stage);
  const item = items[itemIndex];
  const { id, title, chordPro, language } = songs;
  const [song] = await db
    .select({ id, title, chordPro, language })
    .from(songs)
    .where(and(eq(songs.id, item.songId), visibleTo(viewerId)));
  if (!song) return null;
  const chart = itemChart(song, item.sectionOrder);
  return { song, chart, itemId: item.id, sectionIndex, chordIndex };
}

/** Restates the position after the list changed. That is no move of the leader's, so seq stays. */
export async function keepStageOnItsSong(tx: Db, setlistId: string, removedItemId?: string) {
  const [stage] = await stageOf(tx, setlistId).for('update');
  if (!stage.itemId) return;
  const items = await itemsOf(tx, setlistId);
  const isOnItsWay = stage.itemId !== removedItemId && !items.some(({ id }) => id === stage.itemId);
  if (isOnItsWay) return;
  await tx
    .update(stageStates)
    .set(locate(items, stage))
    .where(eq(stageStates.setlistId, setlistId));
}
