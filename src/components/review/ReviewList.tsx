import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogTrackRow } from '@/src/components/streaming/CatalogTrackRow';
import { ServiceAttribution } from '@/src/components/streaming/ServiceAttribution';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { StreamingService } from '@/src/tape/types';

import { UnmatchedRow, type UnmatchedRowHandlers } from './UnmatchedRow';
import type { ReviewItem } from './useReviewItems';

type Props = UnmatchedRowHandlers & {
  service: StreamingService;
  items: ReviewItem[];
  /** The index of the first item that exceeds the capacity. */
  overflowIndex: number;
};

export function ReviewList({ service, items, overflowIndex, ...handlers }: Props): ReactNode {
  const { t } = useTranslation();
  const unmatchedItems = items.filter((item) => !item.track);
  const foundCount = items.length - unmatchedItems.length;
  const summary = t('review.found', { foundCount, count: items.length });
  useAnnouncement(summary);

  function renderMatchedRow(item: ReviewItem): ReactNode {
    if (!item.track) {
      return null;
    }
    const { title, artist } = item.track;
    const isSameLabel = item.label === t('review.trackSource', { title, artist });
    const sourceDetail = isSameLabel ? undefined : t('review.matchedFor', { source: item.label });
    return (
      <CatalogTrackRow
        key={item.index}
        track={item.track}
        detail={item.index >= overflowIndex ? t('review.overCapacity') : sourceDetail}
        trailing={<Icon name="chevron" size={16} color="secondary" />}
        onPress={() => handlers.onSearch(item)}
      />
    );
  }

  return (
    <ScreenScrollView>
      <View className="px-4">
        <AppText role="heading" variant="title">
          {summary}
        </AppText>
        <ServiceAttribution service={service} />
      </View>
      {unmatchedItems.length > 0 && (
        <InsetSection title={t('review.unmatchedTitle')}>
          {unmatchedItems.map((item) => (
            <UnmatchedRow key={item.index} item={item} {...handlers} />
          ))}
        </InsetSection>
      )}
      {foundCount > 0 && (
        <InsetSection title={t('review.matchedTitle')}>{items.map(renderMatchedRow)}</InsetSection>
      )}
    </ScreenScrollView>
  );
}
