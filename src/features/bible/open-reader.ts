import type { ChapterPlace } from '@salterio/core/bible/passage';
import { router } from 'expo-router';

/** The reader scrolls to `verse` and marks it, or only scrolls to `from`. */
export type ReaderPlace = ChapterPlace & { verse?: number; from?: number };

export function openReader({ book, chapter, verse, from }: ReaderPlace): void {
  router.push({ pathname: '/bible/read', params: { book, chapter, verse, from } });
}
