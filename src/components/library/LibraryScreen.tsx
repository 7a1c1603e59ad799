import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyboardAvoider } from '@/src/components/ui/KeyboardAvoider';
import { Screen } from '@/src/components/ui/Screen';
import { Toolbar } from '@/src/components/ui/Toolbar';
import { useBackButton } from '@/src/hooks/useBackButton';
import { useSessionStore, useTapeStore } from '@/src/hooks/useStores';
import { useTapeActions } from '@/src/hooks/useTapeActions';
import { listLibraryTapes } from '@/src/stores/tapeStore';
import { searchTapes } from '@/src/tape/searchTapes';
import { toggleItem } from '@/src/utils/toggleItem';

import { LibraryCell } from './LibraryCell';
import { LibraryEmptyState } from './LibraryEmptyState';
import { LibraryHeader, type LibraryMode } from './LibraryHeader';
import { LibraryTabs } from './LibraryTabs';
import { NewTapeButton } from './NewTapeButton';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';
import { TapeCell } from './TapeCell';
import { TapeGrid } from './TapeGrid';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const tapeActions = useTapeActions();
  const tab = useSessionStore((state) => state.libraryTab);
  const [mode, setMode] = useState<LibraryMode>('browse');
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);

  // Only IDs are selected, so an edit re-renders at most the cell of its own tape.
  const tapeIds = useTapeStore((state) => {
    const tapes = listLibraryTapes(state);
    const visibleTapes =
      mode === 'search' ? searchTapes(tapes, query) : tapes.filter((tape) => tape.origin === tab);
    return visibleTapes.map((tape) => tape.id);
  });

  // Keeping an incoming tape switches the tab, which must not leave hidden tapes selected.
  const selectedIds = checkedIds.filter((tapeId) => tapeIds.includes(tapeId));

  const toggleSelection = useCallback(
    (tapeId: string) => setCheckedIds((current) => toggleItem(current, tapeId)),
    []
  );

  function resetMode(): void {
    setMode('browse');
    setQuery('');
    setCheckedIds([]);
  }

  useBackButton(mode !== 'browse', resetMode);

  function renderCell(tapeId: string, width: number): ReactNode {
    if (mode === 'select') {
      const isSelected = selectedIds.includes(tapeId);
      return (
        <TapeCell tapeId={tapeId} width={width} isSelected={isSelected} onPress={toggleSelection} />
      );
    }
    return <LibraryCell tapeId={tapeId} width={width} tapeActions={tapeActions} />;
  }

  return (
    <Screen>
      <LibraryHeader
        mode={mode}
        query={query}
        canSelect={tapeIds.length > 0}
        onModeChange={setMode}
        onQueryChange={setQuery}
        onDone={resetMode}
      />
      <KeyboardAvoider>
        <TapeGrid
          tapeIds={tapeIds}
          header={mode === 'search' ? null : <LibraryTabs onTabChange={resetMode} />}
          footer={mode === 'browse' ? <RecentlyDeletedLink /> : null}
          emptyState={
            <LibraryEmptyState
              list={mode === 'search' ? 'search' : tab}
              onNewTape={tapeActions.requestNewTape}
            />
          }
          renderCell={renderCell}
        />
      </KeyboardAvoider>
      {mode === 'browse' && tapeIds.length > 0 && (
        <NewTapeButton onPress={tapeActions.requestNewTape} />
      )}
      {mode === 'select' && (
        <Toolbar
          isDisabled={selectedIds.length === 0}
          items={[
            {
              icon: 'duplicate',
              label: t('library.duplicateSelected', { count: selectedIds.length }),
              onPress: () => tapeActions.requestDuplicate(selectedIds, resetMode),
            },
            {
              icon: 'delete',
              label: t('library.deleteSelected', { count: selectedIds.length }),
              isDestructive: true,
              onPress: () => tapeActions.requestDelete(selectedIds, resetMode),
            },
          ]}
        />
      )}
    </Screen>
  );
}
