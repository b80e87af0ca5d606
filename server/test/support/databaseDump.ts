import pg from 'pg';
import type { PooledDatabase } from '../../src/database/client.ts';

export async function listTableNames(
  database: PooledDatabase,
): Promise<string[]> {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  return rows.map(row => row.tablename);
}

/** Returns every value of every table as text, with binary columns decoded as UTF-8. */
export async function dumpDatabase(database: PooledDatabase) {
  const values = [];
  for (const tableName of await listTableNames(database)) {
    const { rows } = await database.$client.query(
      `select * from ${pg.escapeIdentifier(tableName)}`,
    );
    values.push(...rows.flatMap(row => Object.values(row)));
  }
  return values
    .map(value =>
      Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value),
    )
    .join('\n');
}
