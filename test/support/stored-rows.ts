import type { TestServer } from './server';

export async function tableNames({ context }: TestServer): Promise<string[]> {
  const { rows } = await context.pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(({ tablename }) => tablename);
}

/** The rows of all tables, as text, that hold any of `needles`; without needles, all rows. */
export async function storedRows(server: TestServer, needles = ['']) {
  const scans = (await tableNames(server)).map(
    (name) =>
      `select '${name}' as table, t::text as row from "${name}" t where t::text like any($1)`,
  );
  const { rows } = await server.context.pool.query<{ table: string; row: string }>(
    scans.join(' union all '),
    [needles.map((needle) => `%${needle}%`)],
  );
  return rows;
}
