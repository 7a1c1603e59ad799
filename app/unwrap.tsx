import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { UnwrapScreen } from '@/src/components/unwrap/UnwrapScreen';
import { decodeFileParameter } from '@/src/sharing/incomingUrl';

export default function UnwrapRoute(): ReactNode {
  const { file, payload = '' } = useLocalSearchParams<{ file?: string; payload?: string }>();
  const incomingTape = useMemo(
    () => (file ? { fileUri: decodeFileParameter(file) } : { payloadParameter: payload }),
    [file, payload]
  );
  return <UnwrapScreen incomingTape={incomingTape} />;
}
