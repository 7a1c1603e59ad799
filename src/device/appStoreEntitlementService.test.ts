import { requireNativeModule } from 'expo';

import { FREE_ENTITLEMENT } from '@/src/entitlement/types';

import { appStoreEntitlementService as service } from './appStoreEntitlementService';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const MONTHLY_ID = 'app.dearside.premium.monthly';
const ANNUAL_ID = 'app.dearside.premium.annual';

function mockNativeModule(subscriptions = []) {
  const nativeModule = {
    getDisplayPrices: jest.fn(async () => ({ [ANNUAL_ID]: '14,99 €', [MONTHLY_ID]: '2,99 €' })),
    getActiveSubscriptions: async () => subscriptions,
    syncTransactions: jest.fn(async () => undefined),
    purchase: jest.fn(async (productId) => {
      subscriptions.push({ productId });
      return 'purchased';
    }),
  };
  requireNativeModule.mockImplementation((name) => ({ StoreBilling: nativeModule })[name]);
  return nativeModule;
}

describe('getOffers', () => {
  it("returns the store's prices, monthly first", async () => {
    mockNativeModule();

    expect((await service.getOffers()).value).toEqual([
      { planId: 'monthly', displayPrice: '2,99 €' },
      { planId: 'annual', displayPrice: '14,99 €' },
    ]);
  });

  it('omits a plan that the store does not sell', async () => {
    mockNativeModule().getDisplayPrices.mockResolvedValue({ [ANNUAL_ID]: '$15' });

    expect((await service.getOffers()).value).toEqual([{ planId: 'annual', displayPrice: '$15' }]);
  });

  it('fails with unavailable when the store sells neither plan', async () => {
    mockNativeModule().getDisplayPrices.mockResolvedValue({});

    expect((await service.getOffers()).error.code).toBe('unavailable');
  });

  it('fails with offline after a network error', async () => {
    mockNativeModule().getDisplayPrices.mockRejectedValue({ code: 'ERR_NETWORK' });

    expect((await service.getOffers()).error.code).toBe('offline');
  });
});

describe('getEntitlement', () => {
  it('returns the plan and expiry of the active subscription', async () => {
    const expiresAt = '2028-01-01T00:00:00Z';
    mockNativeModule([{ productId: ANNUAL_ID, expiresAt }]);

    const result = await service.getEntitlement();

    expect(result.value).toEqual({ isPremium: true, plan: 'annual', expiresAt });
  });

  it.each([
    ['no subscription', []],
    ['an unknown product', [{ productId: 'app.dearside.other' }]],
  ])('returns the free tier for %s', async (_description, subscriptions) => {
    mockNativeModule(subscriptions);

    expect((await service.getEntitlement()).value).toEqual(FREE_ENTITLEMENT);
  });
});

describe('purchase', () => {
  it.each(['monthly', 'annual'])('returns Premium after buying the %s plan', async (plan) => {
    mockNativeModule();

    expect((await service.purchase(plan)).value).toEqual({ isPremium: true, plan });
  });

  it('grants nothing until the store lists the subscription', async () => {
    mockNativeModule().purchase.mockResolvedValue('purchased');

    expect((await service.purchase('monthly')).error.code).toBe('pending');
  });

  it.each(['pending', 'cancelled'])('fails when the outcome is %s', async (outcome) => {
    mockNativeModule().purchase.mockResolvedValue(outcome);

    expect((await service.purchase('monthly')).error.code).toBe(outcome);
  });

  it.each([
    ['ERR_CANCELLED', 'cancelled'],
    ['ERR_NETWORK', 'offline'],
    ['ERR_UNAVAILABLE', 'unavailable'],
    ['ERR_STORE_REQUEST_FAILED', 'refused'],
  ])('maps %s to %s', async (nativeCode, expectedCode) => {
    mockNativeModule().purchase.mockRejectedValue({ code: nativeCode });

    expect((await service.purchase('monthly')).error.code).toBe(expectedCode);
  });
});

describe('restore', () => {
  it('returns the subscription that the sync finds', async () => {
    const subscriptions = [];
    mockNativeModule(subscriptions).syncTransactions.mockImplementation(async () => {
      subscriptions.push({ productId: MONTHLY_ID });
    });

    expect((await service.restore()).value).toEqual({ isPremium: true, plan: 'monthly' });
  });

  it('returns the free tier when there is nothing to restore', async () => {
    mockNativeModule();

    expect((await service.restore()).value).toEqual(FREE_ENTITLEMENT);
  });

  it('fails with cancelled when the user closes the sign-in prompt', async () => {
    mockNativeModule().syncTransactions.mockRejectedValue({ code: 'ERR_CANCELLED' });

    expect((await service.restore()).error.code).toBe('cancelled');
  });
});
