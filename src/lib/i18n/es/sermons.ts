export const sermons = {};
