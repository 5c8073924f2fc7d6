import type { Db } from '@salterio/server/db/connect';

/** Returns one line about each login, to print. */
export async function createTestLogins(_db: Db): Promise<string[]> {
  return [];
}
