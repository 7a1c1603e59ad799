import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE } from './ScreenScrollView';

/** Holds a screen's main buttons below its scrolling content, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8) + 4;

  return (
    <View className="gap-2 pt-3" style={[COLUMN_STYLE, { paddingBottom }]}>
      {children}
    </View>
  );
}
