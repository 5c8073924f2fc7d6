import '@expo/metro-runtime';

import { createBilling } from '@/lib/billing';
import { deviceServices } from '@/lib/device-services';
import { createNotifier } from '@/lib/notifier';
import { releaseServerUrl } from '@/lib/server-url';

import { startApp } from './root';

startApp({
  ...deviceServices(),
  serverUrl: releaseServerUrl(),
  billing: createBilling(),
  notifier: createNotifier(),
});

// In a browser, this keeps the app's own files, so that it opens with no connection.
navigator.serviceWorker?.register('/app/sw.js').catch(console.warn);
