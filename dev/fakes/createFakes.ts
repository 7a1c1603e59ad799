import type { KeyValueStorage, Services } from '@/src/services/services';

import {
  createFakeEntitlementService,
  type FakeEntitlementService,
} from './fakeEntitlementService';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeStreaming, type FakeStreaming } from './streaming/createFakeStreaming';

type FakeOptions = {
  /** Keeps the fake store account across reloads. */
  accountStorage: KeyValueStorage;
  /** The duration of each request. With 0, no timer is used. */
  latencyMs: number;
};

export type Fakes = {
  network: FakeNetwork;
  streaming: FakeStreaming;
  entitlement: FakeEntitlementService;
  services: FakeStreaming['services'] & Pick<Services, 'network' | 'entitlement'>;
};

/** Creates a fake of everything that needs an account or the internet. */
export function createFakes({ accountStorage, latencyMs }: FakeOptions): Fakes {
  const network = createFakeNetwork();
  const streaming = createFakeStreaming({ network, latencyMs });
  const entitlement = createFakeEntitlementService(network, accountStorage, latencyMs);
  return {
    network,
    streaming,
    entitlement,
    services: { ...streaming.services, network, entitlement },
  };
}
