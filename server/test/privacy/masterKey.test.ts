import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { beforeEach, describe, expect, it } from 'vitest';
import { Keyring } from '../../src/database/keyring.ts';
import {
  assertMasterKeyMatches,
  rotateMasterKey,
} from '../../src/database/masterKey.ts';
import { users } from '../../src/database/schema/users.ts';
import { findOrCreateAccount } from '../../src/modules/account/account.service.ts';
import { createApiClient } from '../support/apiClient.ts';
import { requestCode, signInByEmail } from '../support/signInClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { createPopulatedAccount, readTables } from './populatedAccount.ts';

const NEW_KEY = Buffer.alloc(32, 1);
const WRONG_KEY = Buffer.alloc(32, 2);
const PROCESS_TIMEOUT_MS = 50_000;

const server = await createTestServer();
const { database } = server;
const currentKey = server.config.DATA_ENCRYPTION_KEY;

beforeEach(async () => {
  await database.delete(users);
});

function buildRotatedApp() {
  return server.buildSecondApp({
    config: { ...server.config, DATA_ENCRYPTION_KEY: NEW_KEY },
  });
}

function spawnEntryPoint(fileName: string, masterKey: Buffer) {
  const options = {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    timeout: PROCESS_TIMEOUT_MS,
    env: {
      DATABASE_URL: server.databaseUrl,
      DATA_ENCRYPTION_KEY: masterKey.toString('base64'),
      NEW_DATA_ENCRYPTION_KEY: NEW_KEY.toString('base64'),
      SMTP_URL: server.smtpSink.url,
      MAIL_FROM: 'hello@lovage.example',
      COACH_BASE_URL: server.smtpSink.url.replace('smtp', 'http'),
      COACH_API_KEY: 'unused',
      COACH_MODEL: 'unused',
      PORT: '0',
    },
  };
  return new Promise(resolve => {
    execFile(
      process.execPath,
      ['--import', 'tsx', `src/${fileName}`],
      options,
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

describe('rotateMasterKey', () => {
  it('keeps every record readable by an existing session', async () => {
    const account = await createPopulatedAccount(server);
    const { body: expectedExport } = await account.get('/export');

    await rotateMasterKey(database, currentKey, NEW_KEY);

    const client = createApiClient(buildRotatedApp(), account.token);
    expect((await client.get('/export')).body).toEqual(expectedExport);
  });

  it('keeps an email linked to its account', async () => {
    const { email, userId } = await server.createMember();

    await rotateMasterKey(database, currentKey, NEW_KEY);

    const rotatedServer = { ...server, app: buildRotatedApp() };
    expect((await signInByEmail(rotatedServer, email)).userId).toBe(userId);
  });

  it('changes nothing on a rerun', async () => {
    await server.createMember();
    await rotateMasterKey(database, currentKey, NEW_KEY);
    const expectedTables = await readTables(database);

    await rotateMasterKey(database, currentKey, NEW_KEY);

    expect(await readTables(database)).toEqual(expectedTables);
  });

  it('rolls back when the current key fails on a later user', async () => {
    await server.createMember();
    await findOrCreateAccount(
      { ...server, keyring: new Keyring(WRONG_KEY) },
      'other@example.com',
      'UTC',
    );
    const expectedTables = await readTables(database);

    await expect(
      rotateMasterKey(database, currentKey, NEW_KEY),
    ).rejects.toThrow('Nothing was changed.');

    expect(await readTables(database)).toEqual(expectedTables);
  });

  it('stops a process that still has the old key from duplicating an account', async () => {
    const { email } = await server.createMember();
    await rotateMasterKey(database, currentKey, NEW_KEY);
    const code = await requestCode(server, email);

    await server.visitor.post('/auth/verify', { email, code, timezone: 'UTC' });

    expect(await database.$count(users)).toBe(1);
  });
});

describe('the rotation entry point', () => {
  it('reports the number of rewrapped keys', async () => {
    await server.createMember();

    expect(await spawnEntryPoint('rotateKey.ts', currentKey)).toEqual({
      exitCode: 0,
      output:
        'Rewrapped 1 user key. The database is on the new key: start the server with it as DATA_ENCRYPTION_KEY.\n',
    });
  });

  it('reports a wrong current key in one line', async () => {
    await server.createMember();

    expect(await spawnEntryPoint('rotateKey.ts', WRONG_KEY)).toEqual({
      exitCode: 1,
      output:
        'DATA_ENCRYPTION_KEY does not decrypt the user keys in this database. Nothing was changed.\n',
    });
  });
});

describe('server start-up', () => {
  it('accepts any key for a database with no user', async () => {
    await expect(
      assertMasterKeyMatches(database, WRONG_KEY),
    ).resolves.toBeUndefined();
  });

  it('refuses a wrong key in one line', async () => {
    await server.createMember();

    expect(await spawnEntryPoint('main.ts', WRONG_KEY)).toEqual({
      exitCode: 1,
      output:
        'DATA_ENCRYPTION_KEY does not decrypt the user keys in this database. Set it to the key that encrypted them, or correct DATABASE_URL.\n',
    });
  });
});
