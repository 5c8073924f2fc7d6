import { MB } from '../bytes';

export const DEFAULT_BIBLE_VERSION = 'rv1909a';

export const MAX_BIBLE_QUERY_LENGTH = 200;
export const VERSES_PER_PAGE = 30;

/** Psalm 119 has 176 verses, and the longest verse in a bundled version 575 characters. */
export const MAX_CHAPTER = 200;
export const MAX_VERSE = 200;
export const MAX_VERSE_LENGTH = 5000;

/** A Bible with a Strong's number on every word is about 30 MB of XML, five elements deep. */
export const MAX_BIBLE_FILE_BYTES = 200 * MB;
export const MAX_BIBLE_TEXT_LENGTH = 20_000_000;
export const MAX_BIBLE_XML_DEPTH = 64;
export const MAX_BIBLE_XML_ATTRIBUTES = 64;

/** How much of a passage is shown, cast or sent to a model at once. Psalm 119 fits. */
export const MAX_PASSAGE_VERSES = 180;
