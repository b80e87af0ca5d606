import { describe, expect, it } from 'vitest';
import { createSandboxReceipt } from '../fakes/fakeReceiptVerifier.ts';
import { createApiClient } from '../support/apiClient.ts';
import { createTestServer } from '../support/testServer.ts';
import { rejectingReceiptVerifier } from '../../src/modules/entitlements/receiptVerifier.ts';

const server = await createTestServer();

function createReceipt() {
  return createSandboxReceipt('monthly', server.clock.getCurrentTime());
}

async function createReceiptOwner() {
  const owner = await server.createMember();
  const receipt = createReceipt();
  await owner.post('/entitlement', { receipt });
  return { owner, receipt };
}

describe('GET /entitlement', () => {
  it('is inactive for a new member', async () => {
    const member = await server.createMember();

    expect((await member.get('/entitlement')).body).toMatchObject({
      active: false,
      productId: null,
    });
  });

  it('follows a renewal', async () => {
    const subscriber = await server.createSubscriber();
    server.clock.advanceTime({ days: 31 });

    expect((await subscriber.get('/entitlement')).body).toMatchObject({
      active: true,
      expiresAt: '2027-03-02T12:00:00.000Z',
    });
  });

  it('is inactive after a cancelled subscription ends', async () => {
    const subscriber = await server.createSubscriber();
    server.receiptVerifier.setAutoRenewal(false);
    server.clock.advanceTime({ days: 30 });

    expect((await subscriber.get('/entitlement')).body.active).toBe(false);
  });

  it('keeps a purchase that is submitted while the expired one is verified', async () => {
    const subscriber = await server.createSubscriber();
    const receiptVerifier = {
      async verifyReceipt(expiredReceipt) {
        await subscriber.post('/entitlement', { receipt: createReceipt() });
        return server.receiptVerifier.verifyReceipt(expiredReceipt);
      },
    };
    const client = createApiClient(
      server.buildSecondApp({ receiptVerifier }),
      subscriber.token,
    );
    server.receiptVerifier.setAutoRenewal(false);
    server.clock.advanceTime({ days: 31 });

    expect((await client.get('/entitlement')).body.active).toBe(true);
  });

  it('is inactive a day after the store revokes the purchase', async () => {
    const { token } = await server.createSubscriber();
    const client = createApiClient(
      server.buildSecondApp({ receiptVerifier: rejectingReceiptVerifier }),
      token,
    );
    server.clock.advanceTime({ days: 1 });

    expect((await client.get('/entitlement')).body.active).toBe(false);
  });
});

describe('GET /entitlement during a store outage', () => {
  async function getEntitlementAfter(days: number) {
    const { token } = await server.createSubscriber();
    const receiptVerifier = {
      verifyReceipt: () =>
        Promise.reject(new Error('The store is unreachable')),
    };
    server.clock.advanceTime({ days });
    return createApiClient(
      server.buildSecondApp({ receiptVerifier }),
      token,
    ).get('/entitlement');
  }

  it('stays active within the paid period', async () => {
    expect((await getEntitlementAfter(2)).body.active).toBe(true);
  });

  it('fails instead of reporting an unverified renewal as expired', async () => {
    expect((await getEntitlementAfter(31)).body.code).toBe('internal_error');
  });
});

describe('POST /entitlement', () => {
  it('activates the entitlement for a verified receipt', async () => {
    const member = await server.createMember();

    const { body } = await member.post('/entitlement', {
      receipt: createReceipt(),
    });

    expect(body).toMatchObject({
      active: true,
      productId: 'monthly',
      expiresAt: '2027-01-31T12:00:00.000Z',
    });
  });

  it('refuses a receipt that the verifier rejects', async () => {
    const member = await server.createMember();

    expect(
      (await member.post('/entitlement', { receipt: 'unknown' })).body.code,
    ).toBe('receipt_invalid');
  });

  it("refuses another account's receipt without canTransfer", async () => {
    const { receipt } = await createReceiptOwner();
    const member = await server.createMember();

    expect((await member.post('/entitlement', { receipt })).body.code).toBe(
      'receipt_in_use',
    );
  });

  it('leaves a transferred purchase with the new account only', async () => {
    const { owner, receipt } = await createReceiptOwner();
    const member = await server.createMember();
    await member.post('/entitlement', { receipt, canTransfer: true });

    const responses = await Promise.all([
      owner.get('/entitlement'),
      member.get('/entitlement'),
    ]);

    expect(responses.map(({ body }) => body.active)).toEqual([false, true]);
  });
});
