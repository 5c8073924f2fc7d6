export const createSampleNotifier = () => ({});
