import { create } from 'zustand';

const useStore = create(() => ({ offline: false }));

/** True while the device has no network or the server does not answer. */
export const useIsOffline = () => useStore((state) => state.offline);

export const connectionActions = {
  isOffline: () => useStore.getState().offline,
  report: (reachable: boolean) => useStore.setState({ offline: !reachable }),
  onChange: (listener: (offline: boolean) => void) =>
    useStore.subscribe((now, before) => now.offline !== before.offline && listener(now.offline)),
};
