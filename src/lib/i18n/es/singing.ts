export const singing = {};
