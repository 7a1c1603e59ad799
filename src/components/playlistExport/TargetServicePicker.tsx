import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceMark } from '@/src/components/streaming/ServiceMark';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useConnectionGate } from '@/src/hooks/useConnectionGate';
import { useConnectionStates, useIsOnline } from '@/src/hooks/useStores';
import { STREAMING_SERVICES, type StreamingService, type Tape } from '@/src/tape/types';

type Props = { tape: Tape; onPick: (service: StreamingService) => void };

export function TargetServicePicker({ tape, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { connections } = useAppRuntime().streaming;
  const connectionStates = useConnectionStates();
  const runConnectionGate = useConnectionGate();
  const isOnline = useIsOnline();

  return (
    <>
      <ScreenHeader leading="close" title={t('playlistExport.title')} />
      <ScreenScrollView>
        <TapeCassette tape={tape} width={240} />
        {!isOnline && <InlineMessage icon="offline" message={t('streaming.failures.offline')} />}
        <InsetSection title={t('playlistExport.chooseService')}>
          {STREAMING_SERVICES.map((service) => (
            <InsetRow
              key={service}
              leading={<ServiceMark service={service} size={32} />}
              title={t(`streaming.names.${service}`)}
              subtitle={t(`streaming.states.${connectionStates[service]}`)}
              accessory="chevron"
              isDisabled={!connections.hasLibraryAccess(service)}
              onPress={() => runConnectionGate(service, () => onPick(service))}
            />
          ))}
        </InsetSection>
        {!connections.hasLibraryAccess('appleMusic') && (
          <InlineMessage icon="info" message={t('streaming.failures.libraryUnsupported')} />
        )}
      </ScreenScrollView>
    </>
  );
}
