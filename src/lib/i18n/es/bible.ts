export const bible = {};
