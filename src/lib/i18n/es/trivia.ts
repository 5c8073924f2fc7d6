export const trivia = {};
