import { useEffect, useState } from 'react';

import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useIsOnline } from '@/src/hooks/useStores';
import type { EntitlementFailure, Offer } from '@/src/services/entitlementService';
import type { Result } from '@/src/utils/result';

type Offers = {
  /** `null` while loading. */
  offers: Result<Offer[], EntitlementFailure> | null;
  reloadOffers(): void;
};

/** Loads the store's prices, and loads them again after a failure when the network changes. */
export function useOffers(): Offers {
  const entitlementService = useAppRuntime().services.entitlement;
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<Offers['offers']>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const isLoaded = offers?.ok === true;

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    let isCurrent = true;
    void entitlementService.getOffers().then((result) => isCurrent && setOffers(result));
    return () => {
      isCurrent = false;
    };
  }, [entitlementService, isLoaded, isOnline, reloadCount]);

  function reloadOffers(): void {
    setOffers(null);
    setReloadCount(reloadCount + 1);
  }

  return { offers, reloadOffers };
}
