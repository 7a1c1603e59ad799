import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES, SHEET_PALETTES } from '@/constants/palette';
import { useAppColorScheme } from '@/src/hooks/useAppColorScheme';
import { PaletteProvider } from '@/src/theme/PaletteProvider';

import { Notice } from './Notice';
import { SaveFailureMessage } from './SaveFailureMessage';

const GRABBER_HEIGHT = 10;

type Props = {
  /** A `sheet` must also be listed in RootStack's `SHEET_ROUTES`. */
  variant?: 'plain' | 'grouped' | 'sheet';
  children: ReactNode;
};

export function Screen({ variant = 'plain', children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const colorScheme = useAppColorScheme();
  const isFocused = useIsFocused();
  const isSheet = variant === 'sheet';
  // An iOS sheet starts below the status bar.
  const paddingTop = isSheet && Platform.OS === 'ios' ? GRABBER_HEIGHT : insets.top;

  return (
    <PaletteProvider palette={(isSheet ? SHEET_PALETTES : PALETTES)[colorScheme]}>
      <View
        // An iOS form sheet resizes a scroll view that is its direct child over its siblings.
        collapsable={false}
        className={`flex-1 ${variant === 'plain' ? 'bg-screen' : 'bg-grouped'}`}
        style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}>
        {/* Each screen hosts the messages, because a native sheet covers the root view. */}
        {isFocused && <SaveFailureMessage />}
        {children}
        {isFocused && <Notice top={paddingTop} />}
      </View>
    </PaletteProvider>
  );
}
