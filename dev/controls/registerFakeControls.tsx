import type { Services } from '@/src/services/services';
import { useState, type ReactNode } from 'react';
import { AppRegistry, View } from 'react-native';

import { buildControlGroups } from './controlGroups';
import { ControlPanel } from './ControlPanel';
import type { Fakes } from '../fakes/createFakes';

/** Lays the control panel out below the app, through React Native's root wrapper. */
export function registerFakeControls(fakes: Fakes, services: Services): void {
  function RootWrapper({ children }: { children: ReactNode }): ReactNode {
    // Remounting the app makes it read the storage and the store account again.
    const [launchCount, setLaunchCount] = useState(0);
    const groups = buildControlGroups(fakes, services, () => setLaunchCount(launchCount + 1));

    return (
      <View style={{ flex: 1 }}>
        <View key={launchCount} style={{ flex: 1, overflow: 'hidden' }}>
          {children}
        </View>
        <ControlPanel groups={groups} />
      </View>
    );
  }

  AppRegistry.setWrapperComponentProvider(() => RootWrapper);
}
