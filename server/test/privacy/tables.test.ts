import { describe, expect, it } from 'vitest';
import { listTableNames } from '../support/databaseDump.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  createPopulatedAccount,
  PRIVATE_TEXTS,
  readTables,
} from './populatedAccount.ts';

/** The export field with one record for each of the table's rows. A new table fails until it is classified. */
const EXPORT_FIELD_BY_TABLE = {
  chat_exchanges: 'chatMessages',
  daily_logs: 'supplementLogs',
  entitlement_periods: 'entitlementPeriods',
  entitlements: 'entitlement',
  food_checks: 'foodChecks',
  food_markings: 'foodMarkings',
  intakes: 'intakes',
  memory_notes: 'memoryNote',
  model_call_counts: 'modelCallCounts',
  plan_items: 'planItems',
  plan_reviews: 'planReviews',
  plans: 'plans',
  sessions: 'sessions',
  supplement_entries: 'supplementEntries',
  users: 'user',
  weekly_findings: 'weeklyFindings',
};

/** Credentials, and values computed from exported records. */
const UNEXPORTED_TABLES = [
  'check_in_streaks',
  'sign_in_codes',
  'trend_snapshots',
];
const MULTI_RECORD_TABLES = ['check_in_weeks'];

const server = await createTestServer();
const tableNames = await listTableNames(server.database);
const account = await createPopulatedAccount(server);
const populatedTables = await readTables(server.database);
const { body: dataExport } = await account.get('/export');
await account.delete('/account');
const tablesAfterDeletion = await readTables(server.database);

describe.each(tableNames)('%s', tableName => {
  it('has rows for a populated account', () => {
    expect(populatedTables[tableName]).not.toEqual([]);
  });

  it('is empty after the account is deleted', () => {
    expect(tablesAfterDeletion[tableName]).toEqual([]);
  });
});

describe('GET /export', () => {
  it.each(
    tableNames.filter(
      name => ![...UNEXPORTED_TABLES, ...MULTI_RECORD_TABLES].includes(name),
    ),
  )('holds every row of %s', tableName => {
    const records = [dataExport[EXPORT_FIELD_BY_TABLE[tableName]] ?? []]
      .flat()
      .filter(record => record.role !== 'assistant');

    expect(records).toHaveLength(populatedTables[tableName].length);
  });

  it('holds the check-ins, which share a row with the rest of their week', () => {
    expect(dataExport.checkIns).toHaveLength(18);
  });

  it("holds the coach's replies, which share a row with the user's message", () => {
    expect(dataExport.chatMessages).toHaveLength(10);
  });

  it('holds the habit logs, which share a row with the supplement logs', () => {
    expect(dataExport.habitLogs).toHaveLength(18);
  });

  it.each(Object.entries(PRIVATE_TEXTS))(
    'holds the decrypted %s',
    (_name, text) => {
      expect(JSON.stringify(dataExport)).toContain(text);
    },
  );

  it.each(['token', 'receipt'])('holds no %s', credentialName => {
    expect(JSON.stringify(dataExport)).not.toContain(account[credentialName]);
  });

  it('holds no key, hash or ciphertext', () => {
    expect(JSON.stringify(dataExport)).not.toMatch(
      /"wrappedKey"|Hash"|"type":"Buffer"/,
    );
  });
});
