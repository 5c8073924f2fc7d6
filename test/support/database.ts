import {
  administer,
  chosenDatabaseUrl,
  createDatabaseIfMissing,
  withDatabaseName,
} from '@salterio/server/db/create';
import { randomBytes } from 'node:crypto';

/** An empty database of its own, on the server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `salterio_test_${randomBytes(6).toString('hex')}`;
  const url = withDatabaseName(chosenDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, name, drop: () => administer(url, `drop database ${name} with (force)`) };
}
