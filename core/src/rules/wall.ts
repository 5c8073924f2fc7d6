export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_VERSE_REF_LENGTH = 200;
export const POSTS_PAGE_SIZE = 20;
export const COMMENTS_PAGE_SIZE = 30;

export const POST_RATE = { points: 120, seconds: 3600 };
export const COMMENT_RATE = { points: 300, seconds: 3600 };
