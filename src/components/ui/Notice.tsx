import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useSessionStore } from '@/src/hooks/useStores';
import { SHADOWS } from '@/src/theme/shadows';

import { AppText } from './AppText';

/** Shows the session's current notice over the header's title. `top` is the screen's top inset. */
export function Notice({ top }: { top: number }): ReactNode {
  const notice = useSessionStore((state) => state.notice);
  useAnnouncement(notice);

  if (!notice) {
    return null;
  }
  return (
    <View
      className="absolute inset-x-16 mt-2.5 items-center"
      style={{ top, pointerEvents: 'none' }}>
      <View className="rounded-[20px] bg-notice px-4 py-2.5" style={SHADOWS.floating}>
        <AppText role="alert" variant="control" color="onFill" className="text-center">
          {notice}
        </AppText>
      </View>
    </View>
  );
}
