import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogTrackRow } from '@/src/components/streaming/CatalogTrackRow';
import { PagedListView } from '@/src/components/streaming/PagedListView';
import { AppText } from '@/src/components/ui/AppText';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SelectionMark } from '@/src/components/ui/SelectionMark';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { usePagedList } from '@/src/hooks/usePagedList';
import type { PlaylistItem } from '@/src/streaming/types';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';
import { toggleItem } from '@/src/utils/toggleItem';

import { UnselectableRow } from './UnselectableRow';

type Props = {
  service: StreamingService;
  playlistId: string;
  freeSlotCount: number;
  onAdd: (tracks: CatalogTrack[]) => void;
};

export function PlaylistTrackPicker({
  service,
  playlistId,
  freeSlotCount,
  onAdd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const client = useAppRuntime().streaming.clients[service];
  const list = usePagedList((offset, signal) =>
    client.listPlaylistItems(playlistId, offset, signal)
  );
  const [manualSelection, setManualSelection] = useState<CatalogTrack[] | null>(null);

  const tracks = list.items.flatMap((item) => (item.type === 'track' ? [item.track] : []));
  const doAllTracksFit = list.nextOffset === null && tracks.length <= freeSlotCount;
  const selection = manualSelection ?? (doAllTracksFit ? tracks : []);

  function renderRow(item: PlaylistItem): ReactNode {
    if (item.type === 'unselectable') {
      return <UnselectableRow item={item} />;
    }
    const isSelected = selection.includes(item.track);
    return (
      <CatalogTrackRow
        role="checkbox"
        aria-checked={isSelected}
        track={item.track}
        trailing={<SelectionMark isSelected={isSelected} />}
        disabled={!isSelected && selection.length >= freeSlotCount}
        onPress={() => setManualSelection(toggleItem(selection, item.track))}
      />
    );
  }

  return (
    <>
      <PagedListView
        list={list}
        service={service}
        emptyState={
          <EmptyState
            icon="music"
            title={t('addTracks.playlist.noSongsTitle')}
            hint={t('addTracks.playlist.noSongsHint')}
          />
        }
        renderRow={renderRow}
      />
      {tracks.length > 0 && (
        <BottomBar>
          <AppText variant="footnote" color="secondary" className="text-center">
            {t('addTracks.playlist.freeSlots', { count: freeSlotCount })}
          </AppText>
          <Button
            label={t('addTracks.addSongs', { count: selection.length })}
            isDisabled={selection.length === 0}
            onPress={() => onAdd(tracks.filter((track) => selection.includes(track)))}
          />
        </BottomBar>
      )}
    </>
  );
}
