import { router } from 'expo-router';

import { services } from './services';

/** Goes back, or home from a screen that a link opened. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** An address for other people that opens a screen, such as `/join/abc`. */
export const publicLink = (path: `/${string}`) => `${services().serverUrl}/app${path}`;
