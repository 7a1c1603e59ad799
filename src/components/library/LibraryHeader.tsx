import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@/src/components/ui/RoundButton';
import { SearchField } from '@/src/components/ui/SearchField';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';

export type LibraryMode = 'browse' | 'search' | 'select';

type Props = {
  mode: LibraryMode;
  query: string;
  canSelect: boolean;
  onModeChange: (mode: LibraryMode) => void;
  onQueryChange: (query: string) => void;
  /** Ends search or select mode. */
  onDone: () => void;
};

export function LibraryHeader(props: Props): ReactNode {
  const { mode, query, canSelect, onModeChange, onQueryChange, onDone } = props;
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();

  return (
    <View className="flex-row items-center justify-end gap-2.5 px-4 py-2">
      {mode === 'browse' && (
        <>
          <RoundButton
            icon="settings"
            label={t('settings.title')}
            onPress={() => openScreen('/settings')}
          />
          <View className="flex-1" />
          {canSelect && (
            <RoundButton label={t('library.select')} onPress={() => onModeChange('select')} />
          )}
          <RoundButton
            icon="receive"
            label={t('library.openTape.title')}
            onPress={() => openScreen('/open-tape')}
          />
          <RoundButton
            icon="search"
            label={t('library.search')}
            onPress={() => onModeChange('search')}
          />
        </>
      )}
      {mode === 'search' && (
        <View className="flex-1">
          <SearchField
            label={t('library.search')}
            placeholder={t('library.searchPlaceholder')}
            query={query}
            onChange={onQueryChange}
          />
        </View>
      )}
      {mode !== 'browse' && <RoundButton label={t('common.done')} onPress={onDone} />}
    </View>
  );
}
