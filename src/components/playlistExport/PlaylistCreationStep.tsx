import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StreamingFailureMessage } from '@/src/components/streaming/StreamingFailureMessage';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { Spinner } from '@/src/components/ui/Spinner';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import type { CatalogTrack, StreamingService, Tape } from '@/src/tape/types';

import { usePlaylistCreation } from './usePlaylistCreation';

type Props = { tape: Tape; service: StreamingService; tracks: CatalogTrack[] };

export function PlaylistCreationStep({ tape, service, tracks }: Props): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenRouter();
  const openUrl = useOpenUrl();
  const { result, retryCreation } = usePlaylistCreation(service, tape.title, tracks);
  const finishedState = result?.ok ? 'done' : 'failed';
  const hint = t('playlistExport.summary', {
    title: tape.title,
    service: t(`streaming.names.${service}`),
    found: t('review.found', { foundCount: tracks.length, count: tape.tracks.length }),
  });

  // Leaving during the write would hide its outcome.
  useLeaveGuard(!result, async () => false);

  return (
    <>
      <ScreenHeader leading="close" title={t('playlistExport.title')} />
      <ScreenScrollView>
        <EmptyState
          illustration={<TapeCassette tape={tape} width={240} />}
          title={t(`playlistExport.states.${result ? finishedState : 'creating'}`)}
          hint={hint}
        />
      </ScreenScrollView>
      <BottomBar>
        {!result && <Spinner />}
        {result?.ok === false && (
          <StreamingFailureMessage
            failure={result.error}
            service={service}
            onRetry={retryCreation}
          />
        )}
        {result?.ok === true && (
          <>
            <Button
              label={t('playlistExport.open')}
              onPress={() => openUrl(...result.value.urls)}
            />
            <Button variant="plain" label={t('common.done')} onPress={closeScreen} />
          </>
        )}
      </BottomBar>
    </>
  );
}
