import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchResults } from '@/src/components/streaming/SearchResults';
import { ServiceSwitcher } from '@/src/components/streaming/ServiceSwitcher';
import { SongSearchField } from '@/src/components/streaming/SongSearchField';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { KeyboardAvoider } from '@/src/components/ui/KeyboardAvoider';
import { COLUMN_STYLE } from '@/src/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { countFreeSlots, countFreeTapeSlots, getSideTracks } from '@/src/tape/sides';
import { SIDES, type Side, type StreamingService, type Tape } from '@/src/tape/types';

import { SearchResultRow } from './SearchResultRow';

type Props = { tape: Tape; initialSide: Side; initialService: StreamingService };

export function TrackSearch({ tape, initialSide, initialService }: Props): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const [service, setService] = useState(initialService);
  const [side, setSide] = useState(initialSide);
  const [query, setQuery] = useState('');
  const isTapeFull = countFreeTapeSlots(tape) === 0;
  const params = { id: tape.id, side, service };

  function formatSideOption(option: Side): string {
    const trackCount = getSideTracks(tape, option).length;
    return t('addTracks.sideOption', { side: option, trackCount, maxCount: MAX_TRACKS_PER_SIDE });
  }

  return (
    <KeyboardAvoider>
      <View className="gap-2 py-1" style={COLUMN_STYLE}>
        <SongSearchField service={service} query={query} onChange={setQuery} />
        <ServiceSwitcher service={service} onChange={setService} />
        <SegmentedControl
          values={SIDES}
          selectedValue={side}
          getLabel={formatSideOption}
          onChange={setSide}
        />
        {countFreeSlots(tape, side) === 0 && (
          <InlineMessage
            icon="info"
            message={isTapeFull ? t('editor.tapeFull') : t('editor.sideFull')}
          />
        )}
      </View>
      <SearchResults
        service={service}
        query={query}
        renderRow={(track) => <SearchResultRow tape={tape} side={side} track={track} />}>
        <InsetSection title={t('addTracks.bulkTitle')}>
          <InsetRow
            icon="playlist"
            title={t('addTracks.playlist.title')}
            subtitle={t('addTracks.playlist.hint')}
            accessory="chevron"
            isDisabled={isTapeFull}
            onPress={() => openScreen({ pathname: '/tape/[id]/import-playlist', params })}
          />
          <InsetRow
            icon="paste"
            title={t('addTracks.paste.title')}
            subtitle={t('addTracks.paste.hint')}
            accessory="chevron"
            isDisabled={isTapeFull}
            onPress={() => openScreen({ pathname: '/tape/[id]/paste-tracklist', params })}
          />
        </InsetSection>
      </SearchResults>
    </KeyboardAvoider>
  );
}
