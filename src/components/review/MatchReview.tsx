import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useConfirm } from '@/src/hooks/useConfirm';
import type { TrackMatch } from '@/src/streaming/types';

import { ReplacementSearch } from './ReplacementSearch';
import { ReviewList } from './ReviewList';
import type { ReviewProps } from './types';
import { useReviewItems, type ReviewItem } from './useReviewItems';

type Props = ReviewProps & { initialMatches: TrackMatch[] };

export function MatchReview(props: Props): ReactNode {
  const {
    title,
    service,
    sources,
    initialMatches,
    capacity,
    getConfirmLabel,
    onConfirm,
    onCancel,
  } = props;
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { items, chooseTrack, skipItems } = useReviewItems(sources, initialMatches);
  const [searchedItem, setSearchedItem] = useState<ReviewItem | null>(null);
  const undecidedItems = items.filter((item) => !item.track && !item.decision);
  const foundTracks = items.flatMap(({ index, track }) => (track ? [{ index, track }] : []));
  const reviewedTracks = foundTracks.slice(0, capacity);

  async function cancelReview(): Promise<void> {
    const hasChosenTracks = items.some((item) => item.decision === 'chosen');
    const confirmation = { title: t('review.discardTitle'), actionLabel: t('common.discard') };
    if (!hasChosenTracks || (await confirmAction(confirmation))) {
      onCancel();
    }
  }

  return (
    <>
      {/* Hidden and not unmounted during a search, to keep its scroll position. */}
      <View style={{ flex: 1, display: searchedItem ? 'none' : 'flex' }}>
        <ScreenHeader title={title} onStepBack={cancelReview} />
        <ReviewList
          service={service}
          items={items}
          overflowIndex={foundTracks[reviewedTracks.length]?.index ?? items.length}
          onAccept={chooseTrack}
          onSearch={setSearchedItem}
          onSkip={(item) => skipItems([item])}
        />
        <BottomBar>
          {foundTracks.length === 0 && (
            <InlineMessage icon="info" message={t('review.nothingFound')} />
          )}
          {foundTracks.length > 0 && undecidedItems.length > 0 && (
            <Button
              variant="secondary"
              label={t('review.skipAll', { count: undecidedItems.length })}
              onPress={() => skipItems(undecidedItems)}
            />
          )}
          <Button
            label={getConfirmLabel(reviewedTracks.length)}
            isDisabled={foundTracks.length === 0 || undecidedItems.length > 0}
            onPress={() => onConfirm(reviewedTracks)}
          />
        </BottomBar>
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
