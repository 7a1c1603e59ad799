import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { KeyboardAvoider } from '@/src/components/ui/KeyboardAvoider';
import { RoundButton } from '@/src/components/ui/RoundButton';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useContentWidth } from '@/src/hooks/useContentWidth';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import type { Tape, TrackEntry } from '@/src/tape/types';

import { EditorFooter } from './EditorFooter';
import { EditorToolbar } from './EditorToolbar';
import { TapeFields } from './TapeFields';
import { TrackList } from './TrackList';
import { TrackNoteDialog } from './TrackNoteDialog';
import { UndoBar } from './UndoBar';
import { useFocusedFieldScroll } from './useFocusedFieldScroll';
import { useTrackEditing } from './useTrackEditing';

export function TapeEditorScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { tapeStore } = useAppRuntime();
  const { openScreen } = useScreenRouter();
  const cassetteWidth = useContentWidth();
  const { trackActions, undoOffer } = useTrackEditing(tape);
  const { headerRef, listRef, setViewportHeight, setFocusedField, scrollToFocusedField } =
    useFocusedFieldScroll();
  const [noteTrack, setNoteTrack] = useState<TrackEntry | null>(null);

  useEffect(() => {
    return function handleEditorClose() {
      tapeStore.getState().discardDraft(tape.id);
      void tapeStore.getState().flushWrites();
    };
  }, [tape.id, tapeStore]);

  return (
    <Screen variant="grouped">
      <ScreenHeader
        title={tape.title}
        trailing={
          <RoundButton
            icon="preview"
            label={t('editor.preview')}
            onPress={() => openScreen(`/tape/${tape.id}/player`)}
          />
        }
      />
      <KeyboardAvoider>
        <TrackList
          ref={listRef}
          tape={tape}
          trackActions={trackActions}
          header={
            <View
              ref={headerRef}
              collapsable={false}
              className="gap-5"
              onLayout={scrollToFocusedField}>
              <TapeCassette tape={tape} width={cassetteWidth} />
              <TapeFields tape={tape} onFocusChange={setFocusedField} />
            </View>
          }
          footer={<EditorFooter tape={tape} onBalance={trackActions.balanceSides} />}
          onTrackPress={setNoteTrack}
          onViewportResize={setViewportHeight}
        />
      </KeyboardAvoider>
      {undoOffer && <UndoBar {...undoOffer} />}
      <EditorToolbar tape={tape} />
      {noteTrack && <TrackNoteDialog track={noteTrack} onClose={() => setNoteTrack(null)} />}
    </Screen>
  );
}
