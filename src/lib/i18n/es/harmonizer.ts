export const harmonizer = {};
