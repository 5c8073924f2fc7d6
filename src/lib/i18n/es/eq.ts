export const eq = {};
