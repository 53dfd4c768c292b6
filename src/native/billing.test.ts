import { billing } from './billing';
import StoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  __esModule: true,
  default: {
    getPrices: jest.fn(),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
    syncPurchases: jest.fn(),
  },
}));

const nativeModule = jest.mocked(StoreBilling);

function setPurchases(...planIds: string[]): void {
  nativeModule.getPurchases.mockResolvedValue(
    planIds.map(planId => ({
      id: planId,
      productId: `app.sundry.${planId}.monthly`,
      proof: 'proof',
      isFinished: false,
    })),
  );
}

beforeEach(() => jest.resetAllMocks());

it('maps prices to plans', async () => {
  nativeModule.getPrices.mockResolvedValue([
    { productId: 'app.sundry.pro.monthly', displayPrice: '6,99 €' },
  ]);
  expect(await billing.getPrices()).toEqual({ pro: '6,99 €' });
});

it('reports the highest known plan as the entitlement', async () => {
  setPurchases('unknown', 'starter', 'pro');
  expect((await billing.getEntitlement())?.planId).toBe('pro');
});

it('ties a purchase to the account', async () => {
  await billing.purchase('pro', 'user-id');
  expect(nativeModule.purchase).toHaveBeenCalledWith(
    'app.sundry.pro.monthly',
    'user-id',
  );
});

it.each(['cancelled', 'pending'])('passes on a %s purchase', async status => {
  nativeModule.purchase.mockResolvedValue(status);
  expect(await billing.purchase('pro', 'user-id')).toEqual({ status });
});

it.each([
  [['premium', 'pro'], 'pro'],
  [['premium'], 'premium'],
])('after buying Pro with %j listed, returns %s', async (planIds, expected) => {
  nativeModule.purchase.mockResolvedValue('purchased');
  setPurchases(...planIds);
  expect(await billing.purchase('pro', 'user-id')).toMatchObject({
    purchase: { planId: expected },
  });
});

it('restores what the store lists after a sync', async () => {
  nativeModule.syncPurchases.mockImplementation(async () =>
    setPurchases('pro'),
  );
  expect((await billing.restore())?.planId).toBe('pro');
});
