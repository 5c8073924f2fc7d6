export type Notifier = object;

export const createNotifier = (): Notifier => ({});
