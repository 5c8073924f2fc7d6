export const joinPath = (token: string) => `/join/${token}` as const;

/** The token in a scanned code or a pasted message. It is only ever sent to our own server. */
export const joinTokenIn = (text: string): string | null =>
  /(?:\/app\/|salterio:\/\/\/?)join\/([\w-]{32})(?![\w-])/.exec(text)?.[1] ?? null;
