import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedListView } from '@/src/components/streaming/PagedListView';
import { TrackArtwork } from '@/src/components/tape/TrackArtwork';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { usePagedList } from '@/src/hooks/usePagedList';
import type { Playlist } from '@/src/streaming/types';
import type { StreamingService } from '@/src/tape/types';

type Props = { service: StreamingService; onPick: (playlist: Playlist) => void };

export function PlaylistPicker({ service, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useAppRuntime().streaming.clients[service];
  const list = usePagedList(client.listPlaylists);

  return (
    <PagedListView
      list={list}
      service={service}
      emptyState={
        <EmptyState
          icon="playlist"
          title={t('addTracks.playlist.emptyTitle')}
          hint={t('addTracks.playlist.emptyHint', { service: t(`streaming.names.${service}`) })}
        />
      }
      renderRow={(playlist) => (
        <InsetRow
          leading={<TrackArtwork url={playlist.artworkUrl} />}
          title={playlist.name}
          subtitle={
            playlist.trackCount === undefined
              ? undefined
              : t('common.songCount', { count: playlist.trackCount })
          }
          accessory="chevron"
          onPress={() => onPick(playlist)}
        />
      )}
    />
  );
}
