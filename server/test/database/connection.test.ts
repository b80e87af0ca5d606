import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it } from 'vitest';
import { loadDevConfig } from '../../dev/config.ts';
import { generateTemporaryDatabaseUrl } from '../../dev/databaseAdmin.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';

async function findClosedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

it('names the address of an unreachable server', async () => {
  const port = await findClosedPort();

  await expect(
    migrateDatabase(`postgres://postgres:secret@127.0.0.1:${port}/lovage`),
  ).rejects.toThrow(
    `PostgreSQL at 127.0.0.1:${port} is unreachable (ECONNREFUSED). Start it, or set DATABASE_URL to its address.`,
  );
});

it('names the role of a refused login', async () => {
  const url = new URL(loadDevConfig().DATABASE_URL);
  url.username = 'unknown_role';

  await expect(migrateDatabase(url.href)).rejects.toThrow(
    'refused the login of role "unknown_role"',
  );
});

it('names a missing database', async () => {
  const databaseUrl = generateTemporaryDatabaseUrl(
    loadDevConfig().DATABASE_URL,
  );

  await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
    'has no database "lovage_test_',
  );
});
