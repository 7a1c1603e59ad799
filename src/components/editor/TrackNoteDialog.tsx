import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { AppTextInput } from '@/src/components/ui/AppTextInput';
import { Button } from '@/src/components/ui/Button';
import { Dialog } from '@/src/components/ui/Dialog';
import { useEditTape } from '@/src/hooks/useEditTape';
import { MAX_LENGTHS } from '@/src/tape/limits';
import { setTrackNote } from '@/src/tape/tracks';
import type { TrackEntry } from '@/src/tape/types';
import { countCodePoints, limitEditedText } from '@/src/utils/text';

type Props = { track: TrackEntry; onClose: () => void };

/** Saves as the user types, like the rest of the editor, so no way of closing it loses text. */
export function TrackNoteDialog({ track, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const editTape = useEditTape(track.tapeId);
  const inputRef = useRef<TextInput>(null);
  const [note, setNote] = useState(track.note ?? '');

  function handleChangeText(typedText: string): void {
    const limitedNote = limitEditedText(note, typedText, MAX_LENGTHS.trackNote);
    setNote(limitedNote);
    editTape((tape) => setTrackNote(tape, track.id, limitedNote));
  }

  return (
    <Dialog initialFocusRef={inputRef} onClose={onClose}>
      <View className="flex-row items-baseline gap-2">
        <AppText role="heading" variant="heading" className="flex-1" numberOfLines={2}>
          {track.title}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {countCodePoints(note)}/{MAX_LENGTHS.trackNote}
        </AppText>
      </View>
      <AppTextInput
        ref={inputRef}
        multiline
        aria-label={t('editor.note.label')}
        className="h-28 shrink rounded-[10px] bg-fill p-3"
        placeholder={t('editor.note.placeholder')}
        value={note}
        onChangeText={handleChangeText}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
