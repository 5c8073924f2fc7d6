const KEY = 'salterio.restarted-at';

const onStored = (key: string, listener: (text: string | null) => void) =>
  addEventListener('storage', (event) => event.key === key && listener(event.newValue));

/** Tabs share one session, so a sign-in or sign-out in one starts the others afresh. */
export const otherTabs = {
  onStored,
  follow: () => onStored(KEY, () => location.reload()),
  // Through the storage itself, so that the news cannot overtake the session that it tells of.
  restart: () => localStorage.setItem(KEY, String(Date.now())),
};
