export const JOIN_CODE_LENGTH = 8;
export const MAX_CHURCH_NAME_LENGTH = 120;

export const JOIN_GUESSES_PER_USER = { points: 10, seconds: 3600 };
export const JOIN_GUESSES_PER_NETWORK = { points: 600, seconds: 3600 };
