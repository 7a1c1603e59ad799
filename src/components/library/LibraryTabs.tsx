import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, MAX_CONTROL_FONT_SCALE } from '@/src/components/ui/AppText';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useSessionStore, useTapeStore } from '@/src/hooks/useStores';
import { TAPE_ORIGINS, type TapeOrigin } from '@/src/tape/types';

/** The large title and the tabs, which scroll away with the grid. */
export function LibraryTabs({ onTabChange }: { onTabChange: () => void }): ReactNode {
  const { t } = useTranslation();
  const libraryTab = useSessionStore((state) => state.libraryTab);
  const setLibraryTab = useSessionStore((state) => state.setLibraryTab);
  const unreadableCount = useTapeStore((state) => state.unreadableCount);

  function selectTab(tab: TapeOrigin): void {
    setLibraryTab(tab);
    onTabChange();
  }

  return (
    <View className="gap-3 pb-5">
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t('library.title')}
      </AppText>
      <SegmentedControl
        values={TAPE_ORIGINS}
        selectedValue={libraryTab}
        getLabel={(tab) => t(`library.tabs.${tab}`)}
        onChange={selectTab}
      />
      {unreadableCount > 0 && (
        <InlineMessage message={t('library.unreadable', { count: unreadableCount })} />
      )}
    </View>
  );
}
