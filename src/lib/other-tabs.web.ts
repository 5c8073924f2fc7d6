const KEY = 'salterio.restarted-at';

/** Tabs share one session, so a sign-in or sign-out in one starts the others afresh. */
export const otherTabs = {
  follow: () => addEventListener('storage', ({ key }) => key === KEY && location.reload()),
  // Through the storage itself, so that the news cannot overtake the session that it tells of.
  restart: () => localStorage.setItem(KEY, String(Date.now())),
};
