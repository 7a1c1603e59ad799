import { router } from 'expo-router';

import type { EntitlementFailure } from '@/src/services/entitlementService';
import type { Services } from '@/src/services/services';

import { buildSampleUnwrapPath, saveSampleTapes } from './sampleTapes';
import type { Fakes } from '../fakes/createFakes';
import type { FakeSubscription } from '../fakes/fakeEntitlementService';
import type { FaultType } from '../fakes/streaming/faults';

/** A control with `isOn` is a switch. Any other is a button. */
export type Control = { label: string; isOn?: () => boolean; onPress: () => unknown };
export type ControlGroup = { title: string; controls: Control[] };

export function buildControlGroups(
  { network, streaming, entitlement }: Fakes,
  services: Services,
  relaunchApp: () => void
): ControlGroup[] {
  function buildAccountButton(label: string, subscription: FakeSubscription): Control {
    return { label, onPress: () => entitlement.setSubscription(subscription).then(relaunchApp) };
  }

  function buildPurchaseSwitch(label: string, code: EntitlementFailure['code']): Control {
    const isOn = (): boolean => entitlement.getPurchaseFailure() === code;
    return { label, isOn, onPress: () => entitlement.setPurchaseFailure(isOn() ? null : code) };
  }

  function buildFaultSwitch(label: string, type: FaultType): Control {
    const isOn = (): boolean => streaming.isFaultEnabled(type);
    return {
      label,
      isOn,
      onPress: () => (isOn() ? streaming.disableFault(type) : streaming.enableFault(type)),
    };
  }

  return [
    {
      title: 'Store account (relaunches the app)',
      controls: [
        buildAccountButton('Premium', 'annual'),
        buildAccountButton('Free or lapsed', 'none'),
        buildAccountButton('Prior subscriber', 'restorable'),
      ],
    },
    {
      title: 'Purchases',
      controls: [
        buildPurchaseSwitch('Refused', 'refused'),
        buildPurchaseSwitch('Cancelled', 'cancelled'),
        buildPurchaseSwitch('Pending', 'pending'),
      ],
    },
    {
      title: 'Network and services',
      controls: [
        {
          label: 'Offline',
          isOn: () => !network.isOnline(),
          onPress: () => network.setOnline(!network.isOnline()),
        },
        buildFaultSwitch('Expired token', 'revokedAuthorization'),
        buildFaultSwitch('403', 'forbidden'),
        buildFaultSwitch('429', 'rateLimited'),
        buildFaultSwitch('500', 'serverError'),
        buildFaultSwitch('Denied permission', 'permissionDenied'),
      ],
    },
    {
      title: 'Tapes',
      controls: [
        { label: 'Load sample tapes', onPress: () => saveSampleTapes(services).then(relaunchApp) },
        {
          label: 'Receive a sample tape',
          onPress: () => router.push(buildSampleUnwrapPath(services)),
        },
      ],
    },
  ];
}
