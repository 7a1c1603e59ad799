import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogTrackRow } from '@/src/components/streaming/CatalogTrackRow';
import { SearchResults } from '@/src/components/streaming/SearchResults';
import { SongSearchField } from '@/src/components/streaming/SongSearchField';
import { KeyboardAvoider } from '@/src/components/ui/KeyboardAvoider';
import { RoundButton } from '@/src/components/ui/RoundButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { COLUMN_STYLE } from '@/src/components/ui/ScreenScrollView';
import type { CatalogTrack, StreamingService } from '@/src/tape/types';

type Props = {
  service: StreamingService;
  initialQuery: string;
  onChoose: (track: CatalogTrack) => void;
  onSkip: () => void;
  /** Also called after `onChoose` and `onSkip`. */
  onClose: () => void;
};

export function ReplacementSearch({
  service,
  initialQuery,
  onChoose,
  onSkip,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);

  function chooseTrack(track: CatalogTrack): void {
    onChoose(track);
    onClose();
  }

  function skipTrack(): void {
    onSkip();
    onClose();
  }

  return (
    <>
      <ScreenHeader
        title={t('review.replaceTitle')}
        trailing={<RoundButton label={t('review.skip')} onPress={skipTrack} />}
        onStepBack={onClose}
      />
      <KeyboardAvoider>
        <View className="py-1" style={COLUMN_STYLE}>
          <SongSearchField service={service} query={query} onChange={setQuery} />
        </View>
        <SearchResults
          service={service}
          query={query}
          renderRow={(track) => (
            <CatalogTrackRow
              track={track}
              detail={track.album}
              onPress={() => chooseTrack(track)}
            />
          )}
        />
      </KeyboardAvoider>
    </>
  );
}
