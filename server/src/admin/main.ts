import { Command } from 'commander';

import { openDatabase, type Database } from '../db/connect';
import { chosenDatabaseUrl, createDatabaseIfMissing } from '../db/create';
import { migrateDatabase } from '../db/migrate';
import { FEATURES } from '../features';
import { runEntry } from '../setup-error';

// npm runs scripts from the project's root; paths mean what they meant where they were typed.
process.chdir(process.env.INIT_CWD ?? '.');

await runEntry(async () => {
  let database: Database | undefined;

  async function connect() {
    const url = chosenDatabaseUrl();
    await createDatabaseIfMissing(url);
    database ??= await openDatabase(url);
    await migrateDatabase(database.pool);
    return database.db;
  }

  const program = new Command('npm run admin --').description("Salterio's tool for operators");
  for (const feature of FEATURES) feature.admin?.(program, connect);
  await program.parseAsync();
  await database?.pool.end();
});
