import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceSwitcher } from '@/src/components/streaming/ServiceSwitcher';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { COLUMN_STYLE } from '@/src/components/ui/ScreenScrollView';
import type { Playlist } from '@/src/streaming/types';
import { countFreeTapeSlots } from '@/src/tape/sides';
import type { Side, StreamingService, Tape } from '@/src/tape/types';

import { PlaylistPicker } from './PlaylistPicker';
import { PlaylistTrackPicker } from './PlaylistTrackPicker';
import { useImportTracks } from './useImportTracks';

type Props = { tape: Tape; side: Side; initialService: StreamingService };

export function ImportPlaylistScreen({ tape, side, initialService }: Props): ReactNode {
  const { t } = useTranslation();
  const { addTracks } = useImportTracks(tape.id, side);
  const [service, setService] = useState(initialService);
  const [playlist, setPlaylist] = useState<Playlist | null>(null);

  if (playlist) {
    return (
      <Screen variant="sheet">
        <ScreenHeader title={playlist.name} onStepBack={() => setPlaylist(null)} />
        <PlaylistTrackPicker
          service={service}
          playlistId={playlist.id}
          freeSlotCount={countFreeTapeSlots(tape)}
          onAdd={addTracks}
        />
      </Screen>
    );
  }
  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('addTracks.playlist.title')} />
      <View style={COLUMN_STYLE}>
        <ServiceSwitcher service={service} onChange={setService} />
      </View>
      <PlaylistPicker key={service} service={service} onPick={setPlaylist} />
    </Screen>
  );
}
