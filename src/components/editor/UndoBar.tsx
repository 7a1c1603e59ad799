import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Tappable } from '@/src/components/ui/Tappable';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { UndoOffer } from './useTrackEditing';

export function UndoBar({ message, onUndo }: UndoOffer): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <View className="flex-row items-center bg-notice pl-4">
      <AppText variant="caption" color="onFill" className="flex-1" numberOfLines={1}>
        {message}
      </AppText>
      <Tappable className="justify-center px-4" onPress={onUndo}>
        <AppText variant="control" color="noticeAction">
          {t('editor.undo')}
        </AppText>
      </Tappable>
    </View>
  );
}
