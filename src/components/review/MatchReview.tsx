import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import type { TrackMatch } from '@/src/streaming/types';

import { ReplacementSearch } from './ReplacementSearch';
import { ReviewList } from './ReviewList';
import type { ReviewProps } from './types';
import { useReviewItems, type ReviewItem } from './useReviewItems';

type Props = ReviewProps & { initialMatches: TrackMatch[] };

export function MatchReview(props: Props): ReactNode {
  const { title, service, sources, initialMatches, renderConfirmation, onCancel } = props;
  const { t } = useTranslation();
  const { items, chooseTrack, skipItems } = useReviewItems(sources, initialMatches);
  const [searchedItem, setSearchedItem] = useState<ReviewItem | null>(null);

  function renderFooter(): ReactNode {
    if (!items.some((item) => item.track)) {
      return <InlineMessage icon="info" message={t('review.nothingFound')} />;
    }
    const undecidedItems = items.filter((item) => !item.track && !item.isSkipped);
    if (undecidedItems.length > 0) {
      const label = t('review.skipAll', { count: undecidedItems.length });
      return <Button variant="secondary" label={label} onPress={() => skipItems(undecidedItems)} />;
    }
    return renderConfirmation(items.map((item) => item.track));
  }

  return (
    <>
      {/* Hidden and not unmounted during a search, to keep its scroll position. */}
      <View style={{ flex: 1, display: searchedItem ? 'none' : 'flex' }}>
        <ScreenHeader title={title} onStepBack={onCancel} />
        <ReviewList
          service={service}
          items={items}
          onAccept={chooseTrack}
          onSearch={setSearchedItem}
          onSkip={(item) => skipItems([item])}
        />
        <BottomBar>{renderFooter()}</BottomBar>
      </View>
      {searchedItem && (
        <ReplacementSearch
          service={service}
          initialQuery={searchedItem.query}
          onChoose={(track) => chooseTrack(searchedItem, track)}
          onSkip={() => skipItems([searchedItem])}
          onClose={() => setSearchedItem(null)}
        />
      )}
    </>
  );
}
