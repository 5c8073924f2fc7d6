export const sampleDrafter = {};
