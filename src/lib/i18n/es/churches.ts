export const churches = {};
