import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaywallScreen } from '@/src/components/paywall/PaywallScreen';
import type { PaywallPreview } from '@/src/hooks/usePremiumGate';

export default function PaywallRoute(): ReactNode {
  const { tapeId, designId } = useLocalSearchParams<Partial<PaywallPreview>>();
  return <PaywallScreen tapeId={tapeId} designId={designId} />;
}
