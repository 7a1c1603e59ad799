import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useConnectionStates, useIsOnline } from '@/src/hooks/useStores';
import type { ConnectionStates } from '@/src/streaming/types';
import { STREAMING_SERVICES, type Side, type StreamingService, type Tape } from '@/src/tape/types';

import { TrackSearch } from './TrackSearch';

/** Prefers a connected service, and among those the one that the tape's last song came from. */
function selectInitialService(tape: Tape, states: ConnectionStates): StreamingService | undefined {
  const candidates = [...STREAMING_SERVICES, ...tape.tracks.map((track) => track.service)];
  return (
    candidates.findLast((service) => states[service] === 'connected') ??
    candidates.findLast((service) => states[service] === 'expired')
  );
}

type Props = { tape: Tape; initialSide: Side };

export function TrackSearchScreen({ tape, initialSide }: Props): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const isOnline = useIsOnline();
  const service = selectInitialService(tape, useConnectionStates());

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('editor.addTracks')} />
      {service && <TrackSearch tape={tape} initialSide={initialSide} initialService={service} />}
      {!service && !isOnline && <EmptyState icon="offline" title={t('addTracks.search.offline')} />}
      {!service && isOnline && (
        <EmptyState icon="music" title={t('addTracks.search.noService')}>
          <Button
            label={t('streaming.connectTitle')}
            onPress={() => openScreen({ pathname: '/connect', params: { required: 'any' } })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
