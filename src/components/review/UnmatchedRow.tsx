import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackSummary } from '@/src/components/tape/TrackSummary';
import { AppText } from '@/src/components/ui/AppText';
import { Chip } from '@/src/components/ui/Chip';
import type { CatalogTrack } from '@/src/tape/types';

import type { ReviewItem } from './useReviewItems';

export type UnmatchedRowHandlers = {
  onAccept: (item: ReviewItem, suggestion: CatalogTrack) => void;
  onSearch: (item: ReviewItem) => void;
  onSkip: (item: ReviewItem) => void;
};

type Props = UnmatchedRowHandlers & { item: ReviewItem };

export function UnmatchedRow({ item, onAccept, onSearch, onSkip }: Props): ReactNode {
  const { t } = useTranslation();
  const { label: source, suggestion } = item;
  const isSkipped = item.decision === 'skipped';

  return (
    <View className="gap-2 px-4 py-3">
      <AppText variant="rowTitle" color={isSkipped ? 'secondary' : 'primary'}>
        {source}
      </AppText>
      {suggestion && (
        <View accessible className="flex-row">
          <TrackSummary track={suggestion} detail={t('review.suggestion')} />
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {suggestion && (
          <Chip
            role="button"
            label={t('review.accept')}
            accessibilityLabel={t('review.acceptLabel', { source })}
            onPress={() => onAccept(item, suggestion)}
          />
        )}
        <Chip
          role="button"
          label={t('review.search')}
          accessibilityLabel={t('review.searchLabel', { source })}
          onPress={() => onSearch(item)}
        />
        {isSkipped ? (
          <AppText variant="caption" color="secondary" className="px-1">
            {t('review.skipped')}
          </AppText>
        ) : (
          <Chip
            role="button"
            label={t('review.skip')}
            accessibilityLabel={t('review.skipLabel', { source })}
            onPress={() => onSkip(item)}
          />
        )}
      </View>
    </View>
  );
}
