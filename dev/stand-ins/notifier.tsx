import type { Notification } from '@salterio/core/contracts/notifications';
import { randomUUID } from 'expo-crypto';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import { createNotifier, type Notifier } from '@/lib/notifier';
import { sessionActions } from '@/lib/session';

function sampleFor(userId: string): Notification {
  return {
    id: randomUUID(),
    userId,
    kind: 'follow',
    refId: userId,
    detail: '',
    actor: { id: userId, displayName: 'Cuenta de prueba', avatarUrl: null },
    readAt: null,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Passes real notifications on, and emits a test one on demand: from the developer menu on a phone,
 * or with `emitTestNotification()` in a browser's console, which also takes fields to change.
 */
export function createSampleNotifier(): Notifier {
  const real = createNotifier();
  const listeners = new Set<(notification: Notification) => void>();

  function emitTestNotification(changes: Partial<Notification> = {}) {
    const account = sessionActions.account();
    if (account)
      listeners.forEach((listener) => listener({ ...sampleFor(account.id), ...changes }));
  }

  if (Platform.OS === 'web') Object.assign(globalThis, { emitTestNotification });
  else
    void registerDevMenuItems([
      { name: 'Test notification', callback: () => emitTestNotification() },
    ]);

  return {
    register: real.register,
    onMessage(listener) {
      listeners.add(listener);
      const stop = real.onMessage(listener);
      return () => {
        listeners.delete(listener);
        stop();
      };
    },
  };
}
