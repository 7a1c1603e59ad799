import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { listMissedUnwrapPaths } from '@/src/actions/listMissedUnwrapPaths';

import { useAppRuntime } from './useAppRuntime';

/** Opens, once at launch, the incoming tapes that the router did not open by itself. */
export function useMissedIncomingTapes(): void {
  const { services } = useAppRuntime();
  const [isInitialUrlOpen] = useState(usePathname() === '/unwrap');

  useEffect(() => {
    void listMissedUnwrapPaths(services, isInitialUrlOpen).then((paths) =>
      paths.forEach((path) => router.push(path))
    );
  }, [isInitialUrlOpen, services]);
}
