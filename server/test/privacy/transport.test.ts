import nodemailer from 'nodemailer';
import { describe, expect, it, vi } from 'vitest';
import { createSmtpMailer } from '../../src/modules/auth/mailer.ts';
import { createTestServer } from '../support/testServer.ts';

const server = await createTestServer();

it.each(['/account', '/unknown'])(
  'sends HSTS with the error response of %s',
  async url => {
    const { headers } = await server.visitor.get(url);

    expect(headers['strict-transport-security']).toBe(
      'max-age=31536000; includeSubDomains',
    );
  },
);

// A transport opens no connection until it sends a message.
it.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost@mail.example.com', true],
  ['smtp://localhost:2525', false],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://[::1]:2525', false],
])('configures %s with requireTLS %s', (smtpUrl, requiresTls) => {
  const transportSpy = vi.spyOn(nodemailer, 'createTransport');

  createSmtpMailer(smtpUrl, 'hello@lovage.example');

  const { transporter } = transportSpy.mock.results.at(-1).value;
  expect(transporter.options.requireTLS).toBe(requiresTls);
});

describe('a rate limit of one request', () => {
  /** Injects one request for each `X-Forwarded-For` value. `remoteAddress` is simulated. */
  async function listStatuses(
    remoteAddress: string,
    forwardedAddresses: string[],
    configOverrides = {},
  ) {
    const app = server.buildSecondApp({
      config: {
        ...server.config,
        RATE_LIMIT_PER_MINUTE: 1,
        ...configOverrides,
      },
    });
    const statuses = [];
    for (const forwardedAddress of forwardedAddresses) {
      const { statusCode } = await app.inject({
        url: '/questionnaire',
        remoteAddress,
        headers: { 'x-forwarded-for': forwardedAddress },
      });
      statuses.push(statusCode);
    }
    return statuses;
  }

  const clients = ['203.0.113.1', '203.0.113.2', '203.0.113.1'];

  it('counts each forwarded client behind a loopback proxy', async () => {
    expect(await listStatuses('127.0.0.1', clients)).toEqual([200, 200, 429]);
  });

  it('counts each forwarded client behind a configured proxy', async () => {
    const config = { TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' };

    expect(await listStatuses('192.0.2.7', clients, config)).toEqual([
      200, 200, 429,
    ]);
  });

  it('ignores the header from an untrusted peer', async () => {
    expect(await listStatuses('192.0.2.7', clients)).toEqual([200, 429, 429]);
  });

  it('ignores an address that precedes the one the proxy appended', async () => {
    const headers = ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'];

    expect(await listStatuses('127.0.0.1', headers)).toEqual([200, 429]);
  });
});

it.each(['/export', '/doctor-summary'])(
  'limits %s to ten requests a minute for each account',
  async url => {
    const member = await server.createMember();
    const otherMember = await server.createMember();
    const statuses = [];
    for (const client of [...Array(11).fill(member), otherMember]) {
      statuses.push((await client.get(url)).status);
    }

    expect(statuses.slice(9)).toEqual([200, 429, 200]);
  },
);
