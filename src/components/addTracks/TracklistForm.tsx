import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppTextInput } from '@/src/components/ui/AppTextInput';
import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { KeyboardAvoider } from '@/src/components/ui/KeyboardAvoider';
import { RoundButton } from '@/src/components/ui/RoundButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { COLUMN_STYLE } from '@/src/components/ui/ScreenScrollView';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useShowNotice } from '@/src/hooks/useStores';
import { MAX_TRACKLIST_LINES } from '@/src/tracklist/parseTracklist';

type Props = {
  text: string;
  lineCount: number;
  freeSlotCount: number;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

export function TracklistForm({
  text,
  lineCount,
  freeSlotCount,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useAppRuntime().services;
  const showNotice = useShowNotice();
  const isTooLong = lineCount > MAX_TRACKLIST_LINES;

  async function appendClipboardText(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      showNotice(t('addTracks.paste.emptyClipboard'));
    } else {
      onChange(text === '' ? clipboardText : `${text}\n${clipboardText}`);
    }
  }

  return (
    <>
      <ScreenHeader
        leading="close"
        title={t('addTracks.paste.title')}
        trailing={
          <RoundButton
            icon="paste"
            label={t('addTracks.paste.fromClipboard')}
            onPress={appendClipboardText}
          />
        }
      />
      <KeyboardAvoider>
        <View className="flex-1 pt-2" style={COLUMN_STYLE}>
          <AppTextInput
            multiline
            aria-label={t('addTracks.paste.label')}
            className="flex-1 rounded-[10px] bg-cell p-4"
            placeholder={t('addTracks.paste.placeholder')}
            autoCorrect={false}
            value={text}
            onChangeText={onChange}
          />
        </View>
        <BottomBar>
          {lineCount === 0 && text.trim() !== '' && (
            <InlineMessage icon="info" message={t('addTracks.paste.noSongs')} />
          )}
          {isTooLong && (
            <InlineMessage
              message={t('addTracks.paste.tooLong', { lineCount, maxCount: MAX_TRACKLIST_LINES })}
            />
          )}
          {!isTooLong && lineCount > freeSlotCount && (
            <InlineMessage
              icon="info"
              message={t('addTracks.paste.overCapacity', { lineCount, freeSlotCount })}
            />
          )}
          <Button
            label={t('addTracks.paste.find', { count: lineCount })}
            isDisabled={lineCount === 0 || isTooLong}
            onPress={onSubmit}
          />
        </BottomBar>
      </KeyboardAvoider>
    </>
  );
}
