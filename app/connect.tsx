import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ConnectServicesScreen } from '@/src/components/connect/ConnectServicesScreen';
import type { RequiredService } from '@/src/hooks/useConnectionGate';

export default function ConnectServicesRoute(): ReactNode {
  const { required } = useLocalSearchParams<{ required?: RequiredService }>();
  return <ConnectServicesScreen required={required} />;
}
