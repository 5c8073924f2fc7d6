export const melody = {};
