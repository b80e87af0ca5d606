import { expect, it } from 'vitest';
import { createChatUser } from '../coach/chatClient.ts';
import { buildClaim } from '../support/intakeBuilders.ts';
import { createTestServer } from '../support/testServer.ts';
import {
  buildCheckInWrite,
  createSupplement,
} from '../support/trackingBuilders.ts';
import { capturePrintedText, countPages } from './pdfInspection.ts';

const server = await createTestServer();

function fetchSummaryText(user) {
  return capturePrintedText(() => user.get('/doctor-summary'));
}

it('gives a free member with no intake a one-page PDF', async () => {
  const member = await server.createMember();

  const { headers, body } = await member.get('/doctor-summary');

  expect(headers['content-type']).toBe('application/pdf');
  expect(countPages(body)).toBe(1);
});

it('prints a red flag from later answers that kept the plan', async () => {
  const member = await server.createMember();
  await member.post('/intakes/claim', buildClaim());
  await member.post(
    '/intakes/claim',
    buildClaim({ warningSigns: ['blood_in_stool'] }, 'keep'),
  );

  expect(await fetchSummaryText(member)).toContain('Blood in stool');
});

it('names a warning from chat without quoting the message', async () => {
  const subscriber = await createChatUser(server);
  await subscriber.sendMessage('Temp of 102 since the wedding');

  const text = await fetchSummaryText(subscriber);

  expect(text).toContain('A fever (Jan 1)');
  expect(text).not.toContain('wedding');
});

it('omits a deleted supplement', async () => {
  const subscriber = await server.createSubscriber();
  await createSupplement(subscriber, { name: 'Zinc' });
  const id = await createSupplement(subscriber, { name: 'Turmeric' });
  await subscriber.delete(`/supplements/${id}`);

  const text = await fetchSummaryText(subscriber);

  expect(text.match(/Zinc|Turmeric/g)).toEqual(['Zinc']);
});

it('charts the last check-ins of a user who stopped tracking', async () => {
  const subscriber = await server.createSubscriber();
  await subscriber.post('/checkins', buildCheckInWrite());
  server.clock.advanceTime({ days: 89 });

  expect(await fetchSummaryText(subscriber)).toContain(
    '1 of 1 day up to January 1, 2027',
  );
});
