import { FREE_ENTITLEMENT } from '@/src/entitlement/types';
import { createSuccess } from '@/src/utils/result';
import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { createEntitlementStore } from './entitlementStore';

const PREMIUM_ENTITLEMENT = { isPremium: true, plan: 'annual' };

describe('createEntitlementStore', () => {
  it('starts on the free tier when the stored entitlement is unreadable', async () => {
    const store = await createEntitlementStore(
      {},
      createMemoryStorage({ entitlement: '{"isPremium":true' })
    );

    expect(store.getState().entitlement).toEqual(FREE_ENTITLEMENT);
  });

  it('ignores a refresh that started before a purchase finished', async () => {
    let resolveRefresh;
    const service = {
      getEntitlement: () => new Promise((resolve) => (resolveRefresh = resolve)),
      purchase: async () => createSuccess(PREMIUM_ENTITLEMENT),
    };
    const store = await createEntitlementStore(service, createMemoryStorage());
    const refresh = store.getState().refreshEntitlement();
    await store.getState().purchasePlan('annual');

    resolveRefresh(createSuccess(FREE_ENTITLEMENT));
    await refresh;

    expect(store.getState().entitlement).toEqual(PREMIUM_ENTITLEMENT);
  });
});
