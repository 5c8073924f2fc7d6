export const setlists = {};
