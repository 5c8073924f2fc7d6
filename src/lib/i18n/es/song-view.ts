export const songView = {};
