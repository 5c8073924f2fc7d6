const KEY = 'salterio.token';

export const tokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (token: string) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
