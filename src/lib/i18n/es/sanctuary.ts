export const sanctuary = {};
