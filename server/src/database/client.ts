import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { StartupError } from '../common/startup.ts';
import { describeConnectionError } from './connectionErrors.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
export const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

function ignoreConnectionError(): void {
  // An unhandled `error` event ends the process. The affected query rejects and the pool reconnects.
}

export function createDatabase(databaseUrl: string): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle's pooled transaction never releases a client on which BEGIN fails, which exhausts the pool.
  database.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(task, config);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Runs a start-up `task` on a dedicated connection. A failed connection throws a `StartupError`. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw new StartupError(describeConnectionError(error as Error, client));
  }
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}
