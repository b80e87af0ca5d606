import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useReceiptSync } from '../../../src/hooks/useReceiptSync';
import { PaywallScreen } from '../../../src/screens/paywall/PaywallScreen';
import { PURCHASER_ID_KEY } from '../../../src/storage/purchaseKeys';
import { createFakePlatform } from '../../support/fakePlatform';
import { createErrorHandler, listRequestBodies } from '../../support/mockApi';
import { buildIntakeResult } from '../../support/questionnaireBuilders';
import { createProviders } from '../../support/render';
import { pressButton, pressControl } from '../../support/screenActions';
import {
  buildEntitlement,
  FREE_ENTITLEMENT,
  MONTHLY_PACKAGE,
  YEARLY_PACKAGE,
} from '../../support/subscriptionBuilders';
import { TEST_SESSION } from '../../support/testAccount';

const resolvePurchase = async () => ({ receipt: 'store-receipt' });
const rejectRequest = () => Promise.reject(new Error('Request failed'));

function SyncedPaywall(props) {
  useReceiptSync();
  return <PaywallScreen {...props} />;
}

async function renderPaywall({
  billing = {},
  handlers = {},
  purchaserId = null,
} = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.billing, {
    getPackages: async () => [YEARLY_PACKAGE, MONTHLY_PACKAGE],
    ...billing,
  });
  const { wrapper, requests, runtime } = await createProviders({
    platform,
    handlers: {
      'GET /entitlement': FREE_ENTITLEMENT,
      'GET /intakes/current': { result: buildIntakeResult() },
      ...handlers,
    },
  });
  await runtime.storage.setValue(PURCHASER_ID_KEY, purchaserId);
  const navigation = { goBack: jest.fn() };
  await render(<SyncedPaywall navigation={navigation} />, { wrapper });
  const listSubmissions = () =>
    listRequestBodies(requests, 'POST /entitlement');
  return { navigation, listSubmissions };
}

async function pressOfferButton(name: string) {
  await screen.findByText('$59.99');
  await pressButton(name);
}

it('purchases the selected package', async () => {
  const purchase = jest.fn(async () => null);
  await renderPaywall({ billing: { purchase } });

  await pressControl('radio', /Monthly/);
  await pressOfferButton('Start my plan');

  await screen.findByRole('alert');
  expect(purchase).toHaveBeenCalledWith('monthly');
});

it('offers nothing when the result, which can hold a red flag, did not load', async () => {
  await renderPaywall({ handlers: { 'GET /intakes/current': rejectRequest } });

  await screen.findByText('That did not load');

  expect(screen.getByRole('button', { name: 'Start my plan' })).toBeDisabled();
});

it('ignores a second press while the store sheet is open', async () => {
  let closeStoreSheet;
  const purchase = jest.fn(
    () => new Promise(resolve => (closeStoreSheet = resolve)),
  );
  await renderPaywall({ billing: { purchase } });

  await pressOfferButton('Start my plan');
  await screen.findByRole('button', { busy: true });
  await pressOfferButton('Start my plan');
  await act(async () => closeStoreSheet(null));

  await screen.findByRole('alert');
  expect(purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['Purchases are unavailable', async () => []],
  ['Prices did not load', rejectRequest],
])('shows "%s" without packages', async (expected, getPackages) => {
  await renderPaywall({ billing: { getPackages } });

  expect(await screen.findByText(expected)).toBeVisible();
});

it.each(['Start my plan', 'Restore'])(
  'sets canTransfer after "%s"',
  async buttonName => {
    const { listSubmissions } = await renderPaywall({
      billing: { purchase: resolvePurchase, restore: resolvePurchase },
    });

    await pressOfferButton(buttonName);

    await screen.findByText('Confirming your purchase');
    expect(listSubmissions()[0]).toEqual({
      receipt: 'store-receipt',
      canTransfer: true,
    });
  },
);

it.each([
  [/You were not charged/, 'Start my plan', { purchase: async () => null }],
  [/did not go through/, 'Start my plan', { purchase: rejectRequest }],
  [/Nothing to restore/, 'Restore', { restore: async () => null }],
  [/could not reach the store/, 'Restore', { restore: rejectRequest }],
])(
  'shows %s when "%s" obtains no receipt',
  async (expectedMessage, buttonName, billing) => {
    await renderPaywall({ billing });

    await pressOfferButton(buttonName);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

it('has nothing to restore from an expired receipt', async () => {
  await renderPaywall({
    billing: { restore: resolvePurchase },
    handlers: { 'POST /entitlement': FREE_ENTITLEMENT },
  });

  await pressOfferButton('Restore');

  expect(await screen.findByText(/^Nothing to restore/)).toBeVisible();
});

it('advises against a second payment when the server rejects the receipt', async () => {
  await renderPaywall({
    billing: { purchase: resolvePurchase },
    handlers: {
      'POST /entitlement': createErrorHandler(400, { code: 'receipt_invalid' }),
    },
  });

  await pressOfferButton('Start my plan');

  expect(await screen.findByText(/instead of paying again/)).toBeVisible();
});

it('closes for a subscriber', async () => {
  const { navigation } = await renderPaywall({
    handlers: { 'GET /entitlement': buildEntitlement() },
  });

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalledTimes(1));
});

describe('a purchase that the store already holds', () => {
  const billing = { getEntitlement: resolvePurchase };

  it('is submitted without canTransfer for the account that started it', async () => {
    const { listSubmissions } = await renderPaywall({
      billing,
      purchaserId: TEST_SESSION.accountId,
    });

    await waitFor(() =>
      expect(listSubmissions()[0]).toEqual({ receipt: 'store-receipt' }),
    );
  });

  it('is not submitted for another account, even after its canceled purchase', async () => {
    const { listSubmissions } = await renderPaywall({
      billing,
      purchaserId: 'other-account',
    });

    await pressOfferButton('Start my plan');

    await screen.findByText(/^Purchase canceled/);
    expect(listSubmissions()).toEqual([]);
  });
});
