import type { ReactElement, ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_WIDTH } from '@/src/hooks/useContentWidth';

const MIN_COLUMN_COUNT = 2;
const PREFERRED_COLUMN_WIDTH = 190;

/** Lets the last row scroll clear of the New Tape button. */
const BOTTOM_PADDING = 120;

type Props = {
  tapeIds: string[];
  header: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  renderCell: (tapeId: string, width: number) => ReactNode;
};

export function TapeGrid({ tapeIds, header, footer, emptyState, renderCell }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - insets.left - insets.right - GUTTER_WIDTH;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH));
  const cellWidth = gridWidth / columnCount - GUTTER_WIDTH;
  const paddingBottom = insets.bottom + (tapeIds.length > 0 ? BOTTOM_PADDING : GUTTER_WIDTH);

  return (
    <FlatList
      // FlatList cannot change `numColumns` without remounting.
      key={columnCount}
      data={tapeIds}
      numColumns={columnCount}
      keyExtractor={(tapeId) => tapeId}
      renderItem={({ item }) => <View className="pb-5">{renderCell(item, cellWidth)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      // The defaults mount about 100 cassettes.
      initialNumToRender={5}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={{ gap: GUTTER_WIDTH }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: 8,
        paddingHorizontal: GUTTER_WIDTH,
        paddingBottom,
      }}
    />
  );
}
