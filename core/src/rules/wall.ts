export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_VERSE_REF_LENGTH = 200;
export const POSTS_PAGE_SIZE = 20;
export const COMMENTS_PAGE_SIZE = 30;

export const POST_RATE = { points: 120, seconds: 3600 };
export const COMMENT_RATE = { points: 300, seconds: 3600 };

type Contents = { type: string; text: string; verseRef?: string; image?: unknown; song?: unknown };

/** A verse post needs its reference. Any other needs words, a photo or an arrangement's song. */
export function missingField({ type, text, verseRef, image, song }: Contents) {
  if (type === 'verse') return verseRef?.trim() ? null : 'verseRef';
  return text.trim() || image || (type === 'arrangement' && song) ? null : 'text';
}
