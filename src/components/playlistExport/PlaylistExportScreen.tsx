import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { matchTracks } from '@/src/actions/matchTracks';
import { MatchFlow } from '@/src/components/review/MatchFlow';
import { Screen } from '@/src/components/ui/Screen';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { buildSearchQuery } from '@/src/matching/buildSearchQuery';
import type { CatalogTrack, StreamingService, Tape } from '@/src/tape/types';

import { PlaylistCreationStep } from './PlaylistCreationStep';
import { TargetServicePicker } from './TargetServicePicker';

export function PlaylistExportScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { clients } = useAppRuntime().streaming;
  const [service, setService] = useState<StreamingService | null>(null);
  // Final once set: a provider may already hold some of these, and Apple cannot remove a song.
  const [confirmedTracks, setConfirmedTracks] = useState<CatalogTrack[] | null>(null);

  function renderStep(): ReactNode {
    if (!service) {
      return <TargetServicePicker tape={tape} onPick={setService} />;
    }
    if (confirmedTracks) {
      return <PlaylistCreationStep tape={tape} service={service} tracks={confirmedTracks} />;
    }
    return (
      <MatchFlow
        title={t('playlistExport.title')}
        service={service}
        sources={tape.tracks.map((track) => ({
          label: t('review.trackSource', { title: track.title, artist: track.artist }),
          query: buildSearchQuery(track),
        }))}
        runMatching={(options) => matchTracks(clients[service], tape.tracks, options)}
        getConfirmLabel={() => t('playlistExport.create')}
        onConfirm={(reviewedTracks) => setConfirmedTracks(reviewedTracks.map(({ track }) => track))}
        onCancel={() => setService(null)}
      />
    );
  }

  return <Screen variant="sheet">{renderStep()}</Screen>;
}
