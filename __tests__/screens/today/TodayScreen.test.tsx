import { screen, waitFor } from '@testing-library/react-native';
import { buildPlan, buildPlanItem } from '../../support/planBuilders';
import { pressButton, pressControl } from '../../support/screenActions';
import { renderToday } from '../../support/renderToday';
import {
  buildCheckIn,
  buildCheckInList,
  buildSupplement,
  NOTE_NOTICE,
} from '../../support/trackingBuilders';

it('sends a supplement log with the name and dose on screen', async () => {
  const { listBodies } = await renderToday();

  await pressControl('checkbox', /Psyllium husk/);

  await waitFor(() =>
    expect(listBodies('POST /supplement-logs/sync')[0].items).toMatchObject([
      {
        date: '2027-01-15',
        entryId: 'psyllium-entry',
        taken: true,
        entrySnapshot: { name: 'Psyllium husk', dose: '1 teaspoon' },
      },
    ]),
  );
});

it("logs a habit under yesterday's date from yesterday's routine", async () => {
  const { listBodies } = await renderToday({
    'GET /plan': buildPlan({
      habits: [
        {
          id: 'water-item',
          title: 'Drink water',
          amount: '6 glasses',
          pictureKey: 'droplet',
          startDate: '2027-01-04',
          endDate: '2027-01-14',
        },
      ],
    }),
  });

  await pressButton(/Yesterday’s routine/);
  await pressControl('checkbox', /Drink water/);

  await waitFor(() =>
    expect(listBodies('POST /habit-logs/sync')[0].items).toMatchObject([
      { date: '2027-01-14', done: true },
    ]),
  );
});

it('omits a supplement that ended yesterday', async () => {
  await renderToday({
    'GET /supplements': {
      supplements: [buildSupplement({ active: false, endDate: '2027-01-14' })],
    },
  });

  expect(screen.queryByRole('checkbox', { name: /Psyllium/ })).toBeNull();
});

it('shows the new day with empty boxes after midnight', async () => {
  const { resumeAt } = await renderToday();
  await pressControl('checkbox', /Psyllium husk/);
  await screen.findByRole('checkbox', { checked: true });

  await resumeAt('2027-01-16T00:01:00Z');

  expect(screen.getByText('Day 13 of Foundation')).toBeVisible();
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

it('shows the all-done state after the last log', async () => {
  await renderToday({ 'GET /checkins': buildCheckInList([buildCheckIn()]) });
  await pressControl('checkbox', /Psyllium husk/);
  expect(screen.getByText('Checked in today')).toBeVisible();

  await pressControl('checkbox', /Walk after dinner/);

  expect(await screen.findByText('All done for today')).toBeVisible();
});

it("keeps the warning of yesterday's note after today's check-in", async () => {
  await renderToday({
    'GET /checkins': buildCheckInList([
      buildCheckIn({ date: '2027-01-14', doctorNotice: NOTE_NOTICE }),
      buildCheckIn(),
    ]),
  });

  expect(screen.getByText('You mentioned blood.')).toBeVisible();
});

it("explains why the plan's supplement is absent under a red flag", async () => {
  await renderToday({
    'GET /plan': buildPlan({
      items: [buildPlanItem({ requiresClinician: true, isOnToday: false })],
    }),
    'GET /supplements': { supplements: [] },
  });

  expect(
    screen.getByRole('button', { name: /Psyllium husk.*your health answers/ }),
  ).toBeVisible();
});

it('shows the reason for a rejected log until it is dismissed', async () => {
  await renderToday({
    'POST /habit-logs/sync': {
      results: [
        {
          status: 'rejected',
          code: 'not_found',
          message: 'Not in your routine.',
        },
      ],
    },
  });
  await pressControl('checkbox', /Walk after dinner/);
  expect(await screen.findByText('Not in your routine.')).toBeVisible();

  await pressButton('Dismiss Walk after dinner, Jan 15');

  await waitFor(() =>
    expect(screen.queryByText('Not in your routine.')).toBeNull(),
  );
});
