import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AppProviders } from '../src/components/AppProviders';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { INTAKE_DRAFT_KEY } from '../src/storage/intakeDraftKey';
import { buildDraft } from './support/questionnaireBuilders';
import { buildReadHandlers } from './support/readHandlers';
import { createProviders } from './support/render';
import {
  FREE_MEMBER,
  MONTHLY_PACKAGE,
  YEARLY_PACKAGE,
} from './support/subscriptionBuilders';
import { TEST_ACCOUNT } from './support/testAccount';

import '@shopify/flash-list/jestSetup';

// This file runs as both iOS and Android. Each row is a route, text that its loaded screen shows, and its params.

const ONBOARDING_ROUTES = [
  ['Welcome', 'Start'],
  ['Disclaimer', /I understand/],
  ['Intake', 'pain'],
  ['Email', 'Send code', { purpose: 'signIn' }],
  [
    'Code',
    /member@example.com/,
    { email: 'member@example.com', resendAtMs: 0 },
  ],
  ['Account', 'Delete account'],
  ['Terms', /Terms/],
  ['Privacy', /Privacy/],
];

const TAB_ROUTES = [
  ['Today', 'Psyllium husk'],
  ['Plan', 'Psyllium husk'],
  ['Coach', 'Reply 1'],
  ['Track', 'Zinc'],
  ['Settings', 'member@example.com'],
];

const MAIN_ROUTES = [
  ['Tabs', 'Day 12 of Foundation'],
  ['Paywall', /59\.99/],
  ['CoachMemory', 'You work late.'],
  ['SavedResult', 'Easily bloated'],
  ['RedoIntake', 'pain'],
  ['Reminders', /Morning/],
  ['About', /Version/],
  ['Terms', /Terms/],
  ['Privacy', /Privacy/],
  ['CheckIn', 'Good', { date: '2027-01-15' }],
  ['Supplements', 'Psyllium husk'],
  ['SupplementForm', 'Morning', { entryId: 'psyllium-entry' }],
  ['WeeklyHistory', /Jan 11/],
  ['WeeklyReview', 'You checked in 6 times this week.'],
  ['ExcludedItems', 'Peppermint oil'],
  ['PlanHistory', /Less bloating/],
  ['PlanVersion', 'Psyllium husk', { planId: 'first-plan' }],
  ['FoodChecker', 'Garlic'],
];

const MEMBER_WITHOUT_INTAKE = {
  handlers: { 'GET /account': { ...TEST_ACCOUNT, hasIntake: false } },
};

const mockNavigationRef = createNavigationContainerRef();
jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');
  return {
    ...library,
    NavigationContainer: props => (
      <library.NavigationContainer {...props} ref={mockNavigationRef} />
    ),
  };
});

// The preset reports 200% text, at which screens omit their decoration.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** Renders the app with an intake draft, against a server that answers every read. */
async function renderRoot({ handlers = {}, draft = {} } = {}) {
  const { runtime, platform } = await createProviders({
    handlers: { ...buildReadHandlers(), ...handlers },
  });
  platform.billing.getPackages.mockResolvedValue([
    MONTHLY_PACKAGE,
    YEARLY_PACKAGE,
  ]);
  await runtime.storage.setValue(
    INTAKE_DRAFT_KEY,
    buildDraft({ questionKey: 'pain', ...draft }),
  );
  await render(
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>,
  );
}

async function renderNavigator(options) {
  await renderRoot(options);
  await waitFor(() => expect(mockNavigationRef.isReady()).toBe(true));
}

function openStackRoute(name, params = undefined) {
  return act(() => mockNavigationRef.resetRoot({ routes: [{ name, params }] }));
}

function openTabRoute(name) {
  return openStackRoute('Tabs', { screen: name });
}

function expectLoadedScreen(text) {
  return waitFor(() => {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
  });
}

describe.each([
  [
    'the onboarding stack',
    ONBOARDING_ROUTES,
    openStackRoute,
    MEMBER_WITHOUT_INTAKE,
  ],
  ['the main stack', MAIN_ROUTES, openStackRoute, {}],
  ['the tab navigator', TAB_ROUTES, openTabRoute, {}],
])('%s', (_description, routes, openRoute, options) => {
  it.each(routes)(
    'renders %s',
    async (name, expectedText, params = undefined) => {
      await renderNavigator(name === 'Paywall' ? FREE_MEMBER : options);

      await openRoute(name, params);

      await expectLoadedScreen(expectedText);
    },
  );

  it('has a row for every route', async () => {
    const coveredNames = routes.map(([name]) => name);
    await renderNavigator(options);

    await act(() => mockNavigationRef.navigate(coveredNames.at(-1)));

    const rootState = mockNavigationRef.getRootState();
    const { routeNames } = rootState.routes.at(-1).state ?? rootState;
    expect(new Set(coveredNames)).toEqual(new Set(routeNames));
  });
});

it.each([
  ['Today', openTabRoute],
  ['Plan', openTabRoute],
  ['Coach', openTabRoute],
  ['Track', openTabRoute],
  ['FoodChecker', openStackRoute],
])('renders %s locked without a subscription', async (name, openRoute) => {
  await renderNavigator(FREE_MEMBER);

  await openRoute(name);

  await expectLoadedScreen(/Unlock|See subscriptions/);
});

it.each([
  ['the plan choice', /Keep my plan/, { draft: { isSubmitted: true } }],
  [
    'a failed claim',
    'Not saved yet',
    { draft: { isSubmitted: true, planChoice: 'keep' } },
  ],
  [
    'an account that cannot be loaded',
    'That did not load',
    {
      handlers: {
        'GET /account': () => Promise.reject(new Error('Network Error')),
      },
    },
  ],
])('renders %s', async (_description, expectedText, options) => {
  await renderRoot(options);

  await expectLoadedScreen(expectedText);
});
