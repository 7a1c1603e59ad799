import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { usePalette } from '@/src/theme/PaletteProvider';

import { AppText } from './AppText';

/**
 * Blocks the screen while a task runs. Render it as the last child of `Screen`. It is not a native
 * modal, because iOS could not present a share sheet while that one closes.
 */
export function ProgressCard({ message }: { message: string }): ReactNode {
  const palette = usePalette();
  useAnnouncement(message);

  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 items-center justify-center bg-scrim p-8">
      <View
        accessible
        aria-busy
        className="max-w-[340px] items-center gap-3 rounded-[20px] bg-cell p-6">
        <ActivityIndicator size="large" color={palette.secondary} />
        <AppText variant="heading" className="text-center">
          {message}
        </AppText>
      </View>
    </View>
  );
}
