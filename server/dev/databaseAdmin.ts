import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { StartupError } from '../src/common/startup.ts';
import { runWithConnection } from '../src/database/client.ts';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns a URL with an unused database name on the same server as `databaseUrl`. */
export function generateTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(
    databaseUrl,
    `lovage_test_${randomBytes(8).toString('hex')}`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithConnection(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    async client => {
      const { rowCount } = await client.query(
        'select from pg_database where datname = $1',
        [databaseName],
      );
      if (rowCount === 1) {
        return;
      }
      try {
        await client.query(
          `create database ${pg.escapeIdentifier(databaseName)}`,
        );
      } catch (error) {
        throw new StartupError(
          `Cannot create database "${databaseName}" (${(error as Error).message}). Set DATABASE_URL to a role with CREATEDB.`,
        );
      }
    },
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    client =>
      client.query(
        `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
      ),
  );
}
