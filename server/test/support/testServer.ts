import { afterAll, beforeEach } from 'vitest';
import { loadDevConfig } from '../../dev/config.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateTemporaryDatabaseUrl,
} from '../../dev/databaseAdmin.ts';
import { startSmtpSink } from '../../dev/smtpSink.ts';
import { buildApp } from '../../src/app.ts';
import { createDatabase } from '../../src/database/client.ts';
import { Keyring } from '../../src/database/keyring.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';
import type { AppOptions } from '../../src/dependencies.ts';
import { findOrCreateAccount } from '../../src/modules/account/account.service.ts';
import { createSmtpMailer } from '../../src/modules/auth/mailer.ts';
import { createSession } from '../../src/modules/auth/session.service.ts';
import { FakeClock } from '../fakes/fakeClock.ts';
import { FakeCoachModel } from '../fakes/fakeCoachModel.ts';
import {
  createSandboxReceipt,
  FakeReceiptVerifier,
} from '../fakes/fakeReceiptVerifier.ts';
import { createApiClient } from './apiClient.ts';

const INITIAL_TIME = '2027-01-01T12:00:00Z';

export function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/**
 * Builds the real app on a temporary database and an SMTP sink. Await it once at the top
 * of a test file. Every test starts at 2027-01-01T12:00:00Z and creates its own users.
 */
export async function createTestServer() {
  const config = { ...loadDevConfig(), LOG_LEVEL: 'info' as const };
  const databaseUrl = generateTemporaryDatabaseUrl(config.DATABASE_URL);
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const database = createDatabase(databaseUrl);
  const keyring = new Keyring(config.DATA_ENCRYPTION_KEY);
  const clock = new FakeClock(INITIAL_TIME);
  const receiptVerifier = new FakeReceiptVerifier(clock);
  const coachModel = new FakeCoachModel();
  const smtpSink = await startSmtpSink();
  const logLines: string[] = [];
  const options = {
    config,
    database,
    clock,
    coachModel,
    receiptVerifier,
    mailer: createSmtpMailer(smtpSink.url, 'hello@lovage.example'),
    logStream: { write: (line: string) => logLines.push(line) },
  };
  const app = buildApp(options);

  beforeEach(() => {
    clock.setTime(INITIAL_TIME);
    receiptVerifier.setAutoRenewal(true);
    coachModel.mode = 'normal';
  });

  afterAll(async () => {
    await app.close();
    await smtpSink.close();
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });

  async function createMember({
    email = generateEmail(),
    timezone = 'UTC',
  } = {}) {
    const context = await findOrCreateAccount(
      { database, keyring, clock },
      email,
      timezone,
    );
    const token = await createSession(context);
    return {
      ...createApiClient(app, token),
      userId: context.userId,
      email,
      token,
    };
  }

  async function createSubscriber(
    account?: Parameters<typeof createMember>[0],
  ) {
    const member = await createMember(account);
    await member.post('/entitlement', {
      receipt: createSandboxReceipt('monthly', clock.getCurrentTime()),
    });
    return member;
  }

  return {
    ...options,
    app,
    databaseUrl,
    smtpSink,
    logLines,
    visitor: createApiClient(app),
    createMember,
    createSubscriber,
    /** Builds another app on the same database. */
    buildSecondApp: (overrides: Partial<AppOptions> = {}) =>
      buildApp({ ...options, ...overrides }),
  };
}
