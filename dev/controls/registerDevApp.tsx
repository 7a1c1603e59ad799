import { registerRootComponent } from 'expo';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Services } from '@/src/services/services';
import { App } from '@/src/startup/App';

import { buildControlGroups } from './controlGroups';
import { ControlPanel } from './ControlPanel';
import type { Fakes } from '../fakes/createFakes';

/** Registers the app with the fake controls below it, where they cover none of its own. */
export function registerDevApp(services: Services, fakes: Fakes): void {
  function DevApp(): ReactNode {
    // Remounting the app makes it read the storage and the store account again.
    const [launchCount, setLaunchCount] = useState(0);
    const groups = buildControlGroups(fakes, services, () => setLaunchCount((count) => count + 1));

    return (
      <View style={{ flex: 1 }}>
        <View style={{ flex: 1, overflow: 'hidden' }}>
          <App key={launchCount} services={services} />
        </View>
        <ControlPanel groups={groups} />
      </View>
    );
  }

  registerRootComponent(DevApp);
}
