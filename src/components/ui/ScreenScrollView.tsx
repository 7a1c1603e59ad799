import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER_WIDTH } from '@/src/hooks/useContentWidth';

/** Keeps rows and buttons at a readable width on a tablet. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: GUTTER_WIDTH,
};

type ScrollProps = Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'> & {
  contentContainerStyle: ViewStyle;
};

/** The gutters, bottom inset and keyboard behaviour of a screen's scroll view or list. */
export function useScrollProps(): ScrollProps {
  const paddingBottom = useSafeAreaInsets().bottom + 24;

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { ...COLUMN_STYLE, flexGrow: 1, paddingTop: 8, paddingBottom },
  };
}

export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();

  return (
    <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, { gap: 20 }]}>
      {children}
    </ScrollView>
  );
}
