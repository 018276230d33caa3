import { DeviceEventEmitter } from 'react-native';
import NativeBilling, { type StorePurchase } from '../../specs/NativeBilling';
import { createBillingService } from './billing';

jest.mock('../../specs/NativeBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  getPurchases: jest.fn(),
  restorePurchases: jest.fn(),
  finishPurchase: jest.fn(),
  onPurchaseUpdate: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const billing = createBillingService();

const PURCHASE: StorePurchase = {
  purchaseId: '2000000001',
  store: 'apple',
  productId: 'app.tendril.yearly',
  proof: 'header.payload.signature',
  accountId: 'user',
  isFinished: false,
};

function buildProduct(plan: string, billingPeriod: string, price: number) {
  return {
    productId: `app.tendril.${plan}`,
    billingPeriod,
    price,
    displayPrice: `¥${price}`,
    currencyCode: 'JPY',
  };
}

beforeEach(() => jest.resetAllMocks());

test('lists the plans yearly first, at the store’s prices', async () => {
  nativeBilling.getProducts.mockResolvedValue([
    buildProduct('monthly', 'P1M', 600),
    buildProduct('yearly', 'P1Y', 4500),
  ]);
  expect(await billing.getPlans()).toEqual([
    { plan: 'yearly', displayPrice: '¥4500', price: 4500 },
    { plan: 'monthly', displayPrice: '¥600', price: 600 },
  ]);
});

test('omits a product whose period is not its plan’s', async () => {
  nativeBilling.getProducts.mockResolvedValue([buildProduct('monthly', 'P1W', 600)]);
  expect(await billing.getPlans()).toEqual([]);
});

test('buys the plan’s product for the account, and leaves it unfinished', async () => {
  nativeBilling.purchase.mockResolvedValue({ status: 'purchased', purchase: PURCHASE });
  expect(await billing.purchase('yearly', 'user')).toEqual({
    status: 'purchased',
    purchase: PURCHASE,
  });
  expect(nativeBilling.purchase).toHaveBeenCalledWith('app.tendril.yearly', 'user');
  expect(nativeBilling.finishPurchase).not.toHaveBeenCalled();
});

test.each(['cancelled', 'pending'] as const)('reports a %s purchase', async (status) => {
  nativeBilling.purchase.mockResolvedValue({ status, purchase: null });
  expect(await billing.purchase('monthly', 'user')).toEqual({ status });
});

test('reports Play Billing’s already_owned as a result', async () => {
  nativeBilling.purchase.mockRejectedValue(Object.assign(new Error(), { code: 'already_owned' }));
  expect(await billing.purchase('monthly', 'user')).toEqual({ status: 'alreadyOwned' });
});

test('rejects when the store fails', async () => {
  nativeBilling.purchase.mockRejectedValue(Object.assign(new Error(), { code: 'store_failed' }));
  await expect(billing.purchase('monthly', 'user')).rejects.toMatchObject({ code: 'store_failed' });
});

test('reads the entitlement without the restore that prompts for an account', async () => {
  nativeBilling.getPurchases.mockResolvedValue([PURCHASE]);
  expect(await billing.getEntitlement()).toEqual([PURCHASE]);
  expect(nativeBilling.restorePurchases).not.toHaveBeenCalled();
});

test('delivers updates until the listener unsubscribes', () => {
  nativeBilling.onPurchaseUpdate.mockImplementation((handler) =>
    DeviceEventEmitter.addListener('purchaseUpdate', handler),
  );
  const listener = jest.fn();
  const unsubscribe = billing.onPurchaseUpdate(listener);

  DeviceEventEmitter.emit('purchaseUpdate', PURCHASE);
  unsubscribe();
  DeviceEventEmitter.emit('purchaseUpdate', PURCHASE);

  expect(listener.mock.calls).toEqual([[PURCHASE]]);
});
