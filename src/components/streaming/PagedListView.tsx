import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useScrollProps } from '@/src/components/ui/ScreenScrollView';
import { Separator } from '@/src/components/ui/Separator';
import { Spinner } from '@/src/components/ui/Spinner';
import type { PagedList } from '@/src/hooks/usePagedList';
import type { StreamingService } from '@/src/tape/types';

import { ServiceAttribution } from './ServiceAttribution';
import { StreamingFailureMessage } from './StreamingFailureMessage';

type Props<Item> = {
  list: PagedList<Item>;
  service: StreamingService;
  emptyState: ReactElement;
  renderRow: (item: Item, index: number) => ReactNode;
};

/** An inset list of a provider's results that loads the next page on scroll. */
export function PagedListView<Item>({
  list,
  service,
  emptyState,
  renderRow,
}: Props<Item>): ReactNode {
  const { items, isLoading, failure, loadNextPage } = list;

  return (
    <FlatList
      {...useScrollProps()}
      data={items}
      // Items are only appended, and a provider can repeat an ID.
      keyExtractor={(_item, index) => String(index)}
      renderItem={({ item, index }) => {
        const topClass = index === 0 ? 'rounded-t-[10px]' : '';
        const bottomClass = index === items.length - 1 ? 'rounded-b-[10px]' : '';
        return (
          <View className={`bg-cell ${topClass} ${bottomClass}`}>
            {index > 0 && <Separator inset={72} />}
            {renderRow(item, index)}
          </View>
        );
      }}
      ListHeaderComponent={items.length > 0 ? <ServiceAttribution service={service} /> : null}
      ListEmptyComponent={isLoading || failure ? null : emptyState}
      ListFooterComponent={
        <View className="pt-2">
          {isLoading && <Spinner />}
          {failure && (
            <StreamingFailureMessage failure={failure} service={service} onRetry={loadNextPage} />
          )}
        </View>
      }
      onEndReachedThreshold={0.5}
      onEndReached={failure ? undefined : loadNextPage}
    />
  );
}
