import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useConnectionStates } from '@/src/hooks/useStores';
import { STREAMING_SERVICES, type StreamingService } from '@/src/tape/types';

type Props = { service: StreamingService; onChange: (service: StreamingService) => void };

/** Offers the connected services. It is hidden when there is no other one to switch to. */
export function ServiceSwitcher({ service, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const connectionStates = useConnectionStates();
  const services = STREAMING_SERVICES.filter(
    (candidate) => candidate === service || connectionStates[candidate] === 'connected'
  );

  if (services.length === 1) {
    return null;
  }
  return (
    <SegmentedControl
      values={services}
      selectedValue={service}
      getLabel={(value) => t(`streaming.names.${value}`)}
      onChange={onChange}
    />
  );
}
