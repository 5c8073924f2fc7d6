import { AppState } from 'react-native';

/** Tells each time that the app comes back into view, until the returned function is called. */
export function onForeground(listener: () => void): () => void {
  const watch = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => watch.remove();
}
