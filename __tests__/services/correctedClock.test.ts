import { startRuntime } from '../../src/services/runtime';
import { createFakeClock, createFakePlatform } from '../support/fakePlatform';

async function createClock(deviceTime) {
  return (
    await startRuntime(
      createFakePlatform({ clock: createFakeClock(deviceTime) }),
    )
  ).clock;
}

it('corrects a device clock that is an hour fast', async () => {
  const clock = await createClock('2027-01-15T10:00:00Z');

  await clock.recordServerTime(
    new Date('2027-01-15T09:00:00Z'),
    Date.parse('2027-01-15T10:00:00Z'),
  );

  expect(clock.getCurrentTime().toISOString()).toBe('2027-01-15T09:00:00.000Z');
});

it('ignores a difference that a slow response explains', async () => {
  const clock = await createClock('2027-01-15T10:00:20Z');

  await clock.recordServerTime(
    new Date('2027-01-15T10:00:01Z'),
    Date.parse('2027-01-15T10:00:00Z'),
  );

  expect(clock.getCurrentTime().toISOString()).toBe('2027-01-15T10:00:20.000Z');
});
