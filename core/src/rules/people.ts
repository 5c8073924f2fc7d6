export const PEOPLE_PAGE_SIZE = 30;
export const MAX_PEOPLE_QUERY_LENGTH = 80;
export const MAX_PEOPLE_HITS = 30;
export const MAX_CHURCH_HITS = 15;
/** How many mutual friends a profile names. */
export const NAMED_MUTUAL_FRIENDS = 3;
export const FOLLOW_RATE = { points: 600, seconds: 3600 };
