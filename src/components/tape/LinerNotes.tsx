import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIGHT_LABEL } from '@/constants/designs';
import { NOTE_FONT_FAMILY } from '@/constants/labelFonts';
import { AppText } from '@/src/components/ui/AppText';
import type { TapeDetails } from '@/src/tape/types';
import { SHADOWS } from '@/src/theme/shadows';

const HANDWRITING_STYLE = {
  fontFamily: NOTE_FONT_FAMILY,
  fontSize: 22,
  lineHeight: 27,
  color: LIGHT_LABEL.ink,
};

/** The tape's To line, liner notes and From line, laid out as a handwritten card. */
export function LinerNotes({ tape }: { tape: TapeDetails }): ReactNode {
  const { t } = useTranslation();
  const toLine = tape.toLine.trim();
  const fromLine = tape.fromLine.trim();
  const linerNotes = tape.linerNotes.trim();

  if (!toLine && !fromLine && !linerNotes) {
    return null;
  }
  return (
    <View
      className="gap-1 rounded-[10px] px-4 py-3"
      style={{ ...SHADOWS.control, backgroundColor: LIGHT_LABEL.paper }}>
      {toLine !== '' && (
        <AppText style={HANDWRITING_STYLE}>{t('common.dedication.to', { toLine })}</AppText>
      )}
      {linerNotes !== '' && <AppText style={HANDWRITING_STYLE}>{linerNotes}</AppText>}
      {fromLine !== '' && (
        <AppText className="text-right" style={HANDWRITING_STYLE}>
          {t('common.dedication.from', { fromLine })}
        </AppText>
      )}
    </View>
  );
}
