export const MAX_QUERY_LENGTH = 200;
/** Words past these add nothing to a search. */
export const MAX_QUERY_WORDS = 12;
export const SONGS_PER_PAGE = 30;

/** The theme that puts a catalog song on each shelf. */
export const SHELF_THEMES = {
  worship: 'adoración',
  communion: 'santa cena',
  christmas: 'navidad',
  easter: 'pascua',
  children: 'niños',
} as const;
