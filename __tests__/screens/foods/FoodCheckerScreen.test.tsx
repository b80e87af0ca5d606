import '@shopify/flash-list/jestSetup';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DOCTOR_NOTICE } from '../../support/chatBuilders';
import { listRequestBodies } from '../../support/mockApi';
import { renderApp } from '../../support/render';
import {
  findHeading,
  pressButton,
  pressControl,
} from '../../support/screenActions';

const CHECK_ROUTE = 'POST /foods/check';
const GARLIC = { label: 'Garlic', pictureKey: 'garlic' };
const EMPTY_RESPONSE = { result: null, suggestions: [], notice: null };
const EXAMPLES = {
  categories: [{ key: 'drinks', label: 'Drinks' }],
  foods: [
    { key: 'onion', label: 'Onion', category: 'vegetables' },
    { key: 'coffee', label: 'Coffee', category: 'drinks' },
  ],
};

function buildCheckResponse(resultOverrides = {}) {
  return {
    ...EMPTY_RESPONSE,
    result: {
      ...GARLIC,
      foodKey: 'garlic',
      verdict: 'caution',
      isEstimate: false,
      reason: 'Rich in fructans.',
      personalReason: 'You rated your bloating 6 out of 10.',
      relatedMetrics: [],
      portion: null,
      swaps: [],
      clinicianNote: null,
      dietNote: null,
      marking: null,
      canMark: true,
      ...resultOverrides,
    },
  };
}

async function renderFoodChecker(handlers = {}) {
  const { requests } = await renderApp({
    handlers: {
      'GET /foods/examples': EXAMPLES,
      'GET /foods/recent': [],
      [CHECK_ROUTE]: ({ body }) => buildCheckResponse({ label: body.food }),
      ...handlers,
    },
  });
  await pressControl('tab', 'Coach');
  await pressButton('Food checker');
  return requests;
}

function getSearchField() {
  return screen.getByLabelText('Search for a food');
}

async function searchFood(text) {
  await fireEvent.changeText(getSearchField(), text);
  await fireEvent(getSearchField(), 'submitEditing');
}

describe('search', () => {
  it.each([
    [' a ', /at least 2 characters/],
    ['a'.repeat(61), /60 characters or fewer/],
    ['rice\u0000', /hidden character/],
  ])('rejects %j without a request', async (text, expectedMessage) => {
    const requests = await renderFoodChecker();

    await searchFood(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listRequestBodies(requests, CHECK_ROUTE)).toEqual([]);
  });

  it('checks a suggestion for a partial name', async () => {
    await renderFoodChecker({ 'POST /foods/suggestions': [GARLIC] });
    await fireEvent.changeText(getSearchField(), 'gar');

    await pressButton(/^Garlic/);

    expect(await findHeading('Garlic')).toBeOnTheScreen();
  });

  it('labels the estimate for a confirmed spelling', async () => {
    await renderFoodChecker({
      [CHECK_ROUTE]: ({ body }) =>
        body.isSpellingConfirmed
          ? buildCheckResponse({ isEstimate: true })
          : { ...EMPTY_RESPONSE, suggestions: [GARLIC] },
    });
    await searchFood('garri');

    await pressButton('No, check “garri”');

    expect(await screen.findByText('AI estimate')).toBeOnTheScreen();
  });

  it('explains a response without a result', async () => {
    await renderFoodChecker({ [CHECK_ROUTE]: EMPTY_RESPONSE });

    await searchFood('lawn mower');

    expect(
      await screen.findByText('We do not know that food'),
    ).toBeOnTheScreen();
  });

  it('announces a doctor notice instead of the verdict', async () => {
    await renderFoodChecker({
      [CHECK_ROUTE]: { ...buildCheckResponse(), notice: DOCTOR_NOTICE },
    });

    await searchFood('fever after garlic');

    await screen.findByText('Speak with a doctor first');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Speak with a doctor first. You mentioned a fever. Please see a doctor.',
    );
  });

  it('retries a failed check', async () => {
    await renderFoodChecker({
      [CHECK_ROUTE]: jest
        .fn()
        .mockRejectedValueOnce(new Error('Network Error'))
        .mockReturnValue(buildCheckResponse()),
    });
    await searchFood('garlic');

    await pressButton('Try again');

    expect(await findHeading('Garlic')).toBeOnTheScreen();
  });
});

describe('example grid', () => {
  it('filters by category', async () => {
    await renderFoodChecker();

    await pressControl('radio', 'Drinks');

    expect(screen.getByRole('button', { name: 'Coffee' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Onion' })).toBeNull();
  });

  it('checks a food that was selected offline after reconnecting', async () => {
    await renderFoodChecker();
    await screen.findByText('Onion');
    await act(() => onlineManager.setOnline(false));
    await pressButton('Onion');
    await screen.findByText('Needs connection');

    await act(() => onlineManager.setOnline(true));

    expect(await findHeading('Onion')).toBeOnTheScreen();
  });
});

describe('marking', () => {
  it('clears the marking when its selected option is pressed', async () => {
    let marking = 'agrees';
    await renderFoodChecker({
      [CHECK_ROUTE]: () => buildCheckResponse({ marking }),
      'PUT /foods/marking': ({ body }) => (marking = body.marking),
    });
    await searchFood('garlic');

    await pressControl('checkbox', 'Agrees with me');

    await screen.findByRole('checkbox', {
      name: 'Agrees with me',
      checked: false,
    });
    expect(marking).toBeNull();
  });

  it('reverts a marking that failed to save', async () => {
    await renderFoodChecker();
    await searchFood('garlic');

    await pressControl('checkbox', 'Bothers me');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /could not reach/,
    );
    expect(
      screen.getByRole('checkbox', { name: 'Bothers me' }),
    ).not.toBeChecked();
  });
});
