import { services } from './services';
import { sessionActions } from './session';

type MediaSource = { uri: string; headers: { authorization: string } };

// In a browser, expo-image fetches again whenever it is given a new object.
const sources = new Map<string, MediaSource>();
sessionActions.onTokenChange(() => sources.clear());

/** What expo-image needs to show one of the server's files, which only a session may read. */
export function mediaSource(url: string): MediaSource;
export function mediaSource(url: string | null | undefined): MediaSource | null;
export function mediaSource(url: string | null | undefined): MediaSource | null {
  if (!url) return null;
  const source = sources.get(url) ?? {
    uri: services().serverUrl + url,
    headers: { authorization: `Bearer ${sessionActions.token()}` },
  };
  sources.set(url, source);
  return source;
}
