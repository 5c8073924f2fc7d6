const KEY = 'salterio.token';

// Tabs share one session, so a sign-in or sign-out in another tab starts this one afresh.
addEventListener('storage', ({ key }) => key === KEY && location.reload());

export const tokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
