import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runWithConnection } from './client.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const MIGRATION_LOCK_ID = 1;

/** Applies pending migrations. The session lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async client => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
