import fastCheck from 'fast-check';
import { expect, it } from 'vitest';
import { createTestServer } from '../support/testServer.ts';
import {
  buildSupplementLogWrite,
  createSupplement,
  fetchDailyLog,
  syncSupplementLogs,
} from '../support/trackingBuilders.ts';

const server = await createTestServer();

const ENTRY_COUNT = 3;
const BATCH_INDEXES = [0, 1, 2, 3];

/** Edits in the order of entry. Each is delivered in one or more arbitrary batches. */
const editsArbitrary = fastCheck.array(
  fastCheck.record({
    entryIndex: fastCheck.nat(ENTRY_COUNT - 1),
    taken: fastCheck.boolean(),
    batchIndexes: fastCheck.subarray(BATCH_INDEXES, { minLength: 1 }),
  }),
  { minLength: 1, maxLength: 12 },
);

it('ends with the newest values when concurrent batches duplicate and reorder writes', async () => {
  const property = fastCheck.asyncProperty(editsArbitrary, async edits => {
    const user = await server.createSubscriber();
    const entryIds = await Promise.all(
      Array.from({ length: ENTRY_COUNT }, () => createSupplement(user)),
    );
    const writes = edits.map(({ entryIndex, taken }, index) =>
      buildSupplementLogWrite(entryIds[entryIndex], {
        taken,
        updatedAt: `2027-01-01T11:59:${10 + index}Z`,
      }),
    );
    const batches = BATCH_INDEXES.map(batchIndex =>
      writes.filter((_, index) =>
        edits[index].batchIndexes.includes(batchIndex),
      ),
    );

    await Promise.all(batches.map(batch => syncSupplementLogs(user, ...batch)));

    const { supplementLogs } = await fetchDailyLog(user);
    expect(
      new Map(supplementLogs.map(log => [log.entryId, log.taken])),
    ).toEqual(new Map(writes.map(write => [write.entryId, write.taken])));
  });

  await fastCheck.assert(property, { seed: 1, numRuns: 20 });
});
