import { screen } from '@testing-library/react-native';
import { DOCTOR_NOTICE } from '../../support/chatBuilders';
import { listRequestBodies } from '../../support/mockApi';
import {
  buildPlan,
  buildPlanItem,
  buildPlanReview,
} from '../../support/planBuilders';
import { renderApp } from '../../support/render';
import { pressButton, pressControl } from '../../support/screenActions';

const REPLACE_ROUTE = 'POST /plan/items/psyllium-item/replace';
const WALKING_ITEM = buildPlanItem({
  id: 'walking-item',
  key: 'walking',
  kind: 'lifestyle',
  title: 'Walk after dinner',
  reason: 'You bloat most in the evening.',
});

async function renderPlan(planOverrides = {}, handlers = {}) {
  const { requests } = await renderApp({
    handlers: { 'GET /plan': buildPlan(planOverrides), ...handlers },
  });
  await pressControl('tab', 'Plan');
  await screen.findByText('Focus on this now');
  return requests;
}

async function replaceSupplement() {
  await pressButton('Not for me: Psyllium husk');
  await pressControl('radio', /side effect/);
  await pressButton('Replace it');
}

describe('item cards', () => {
  it('expands only the first item', async () => {
    await renderPlan({ items: [buildPlanItem(), WALKING_ITEM] });

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
      /Psyllium husk/,
    );
  });

  it('puts a new item first', async () => {
    await renderPlan({
      items: [buildPlanItem(), { ...WALKING_ITEM, isNew: true }],
    });

    expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(
      /Walk after dinner/,
    );
  });

  it('shows the clinician warning on a collapsed card', async () => {
    await renderPlan({
      items: [WALKING_ITEM, buildPlanItem({ requiresClinician: true })],
    });

    expect(screen.getByText('Ask your clinician first')).toBeOnTheScreen();
  });

  it.each([
    ['How to', 'Stir it into a full glass of water.'],
    ['What to expect', 'Softer stools within a week.'],
    ['When to stop', 'Stop if it is hard to swallow.'],
  ])(
    'keeps skipIf beside the text of the "%s" tab',
    async (name, expectedText) => {
      await renderPlan({
        items: [buildPlanItem({ skipIf: 'Skip this if you take lithium.' })],
      });

      await pressControl('tab', name);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(
        screen.getByText('Skip this if you take lithium.'),
      ).toBeOnTheScreen();
    },
  );
});

describe('doctor notices', () => {
  it.each([
    ['emergency', 'You mentioned a fever. Please see a doctor.'],
    ['doctor', 'You mentioned a fever. Please see a doctor.'],
    ['precaution', 'You mentioned a fever.'],
  ])('shows a red flag of level %s as "%s"', async (level, expectedText) => {
    await renderPlan({ doctorNotice: { ...DOCTOR_NOTICE, level } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a suggestion instead of the unread review card', async () => {
    await renderPlan({
      doctorSuggestion: DOCTOR_NOTICE,
      latestReview: buildPlanReview(),
    });

    expect(screen.getByText(DOCTOR_NOTICE.message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Read' })).toBeNull();
  });
});

describe('item replacement', () => {
  it('sends the selected reason', async () => {
    const requests = await renderPlan();

    await replaceSupplement();

    expect(listRequestBodies(requests, REPLACE_ROUTE)).toEqual([
      { reason: 'side_effect' },
    ]);
  });

  it('explains a replacement without a substitute', async () => {
    await renderPlan(
      { items: [buildPlanItem(), WALKING_ITEM] },
      { [REPLACE_ROUTE]: buildPlan({ items: [WALKING_ITEM] }) },
    );

    await replaceSupplement();

    expect(
      await screen.findByText(/Nothing takes its place/),
    ).toBeOnTheScreen();
  });

  it('keeps the selected reason after a failed request', async () => {
    await renderPlan();

    await replaceSupplement();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /could not reach/,
    );
    expect(screen.getByRole('radio', { name: /side effect/ })).toBeChecked();
  });
});

describe('weekly review', () => {
  it('hides the unread card after the review is opened', async () => {
    await renderPlan({ latestReview: buildPlanReview() });

    await pressButton('Read');
    await pressButton('Back');

    expect(await screen.findByText('Focus on this now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Read' })).toBeNull();
  });

  it.each([
    [
      {
        changes: [
          { key: 'walking', action: 'added' },
          { key: 'psyllium', action: 'kept' },
        ],
      },
      '1 change to your plan',
    ],
    [
      { changes: [{ key: 'psyllium', action: 'kept' }] },
      'Your plan stays the same',
    ],
    [{ hasEnoughCheckIns: false }, 'Too few check-ins to tell'],
  ])('titles %j "%s"', async (overrides, expectedTitle) => {
    await renderPlan({ latestReview: buildPlanReview(overrides) });

    await pressButton('Read');

    expect(
      screen.getByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  it('shows the latest review when the earlier ones fail to load', async () => {
    await renderPlan({ latestReview: buildPlanReview({ weekNumber: 2 }) });

    await pressButton('Read');

    expect(
      await screen.findByText('Earlier reviews did not load'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('You checked in 6 times this week.'),
    ).toBeOnTheScreen();
  });
});

it('explains a safety removal', async () => {
  await renderPlan({
    safetyRemovals: [
      {
        id: 'ginger-item',
        title: 'Ginger',
        explanation: 'You take a blood thinner.',
      },
    ],
  });

  expect(screen.getByText('You take a blood thinner.')).toBeOnTheScreen();
});
