import { notificationEvent, type Notification } from '@salterio/core/contracts/notifications';

import { holdSocket, onSocketEvent } from './socket';

/** How notifications reach this device. Each method returns the function that undoes it. */
export type Notifier = {
  /** Starts delivery for the signed-in user. `onResume` runs whenever some may have been missed. */
  register: (onResume?: () => void) => () => void;
  onMessage: (listener: (notification: Notification) => void) => () => void;
};

/** Delivers over the app's own socket, so only while the app is open. */
export const createNotifier = (): Notifier => ({
  register: holdSocket,
  onMessage: (listener) => onSocketEvent(notificationEvent, listener),
});
