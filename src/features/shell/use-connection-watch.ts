import { healthCall } from '@salterio/core/contracts/health';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { connectionActions, useIsOffline } from '@/lib/connection';
import { callApi } from '@/lib/http';

const RECHECK_MS = 4000;

// The call itself reports whether the server answered.
const checkServer = () => void callApi(healthCall, {}, { timeout: RECHECK_MS }).catch(() => {});

/** Notices a lost network at once, and keeps looking for the server until it is back. */
export function useConnectionWatch(): void {
  const offline = useIsOffline();

  useEffect(() => {
    const network = addNetworkStateListener(({ isConnected }) =>
      isConnected ? checkServer() : connectionActions.report(false),
    );
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => [network, foreground].forEach((listener) => listener.remove());
  }, []);

  useEffect(() => {
    if (!offline) return;
    const timer = setInterval(checkServer, RECHECK_MS);
    return () => clearInterval(timer);
  }, [offline]);
}
