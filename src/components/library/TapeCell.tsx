import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';

import { CassetteThumbnail } from '@/src/components/cassette/CassetteThumbnail';
import { AppText } from '@/src/components/ui/AppText';
import { SelectionMark } from '@/src/components/ui/SelectionMark';
import { Tappable } from '@/src/components/ui/Tappable';
import { useTapeStore } from '@/src/hooks/useStores';
import { countRemainingDays } from '@/src/tape/recentlyDeleted';
import type { Tape } from '@/src/tape/types';

type CellContent = Pick<Tape, 'title' | 'designId' | 'fontId' | 'stripeColor' | 'deletedAt'> & {
  trackCount: number;
  sender: string;
};

/** Selects only what the cell shows, so that editing another field does not re-render it. */
function selectCellContent(tape: Tape): CellContent {
  const { title, designId, fontId, stripeColor, deletedAt } = tape;
  const sender = tape.origin === 'received' ? tape.fromLine.trim() : '';
  return {
    title,
    designId,
    fontId,
    stripeColor,
    deletedAt,
    sender,
    trackCount: tape.tracks.length,
  };
}

function formatDetail(t: TFunction, { trackCount, sender, deletedAt }: CellContent): string {
  if (deletedAt) {
    const count = countRemainingDays(deletedAt, new Date());
    return t('library.recentlyDeleted.remainingDays', { count });
  }
  const songCount = t('common.songCount', { count: trackCount });
  return sender ? t('library.receivedDetail', { songCount, fromLine: sender }) : songCount;
}

type Props = AccessibilityProps & {
  tapeId: string;
  width: number;
  /** Makes the cell a checkbox. Leave it out when tapes are not being selected. */
  isSelected?: boolean;
  onPress: (tapeId: string) => void;
  onLongPress?: () => void;
};

export const TapeCell = memo(function TapeCell(props: Props): ReactNode {
  const { tapeId, width, isSelected, onPress, ...pressableProps } = props;
  const { t } = useTranslation();
  const content = useTapeStore((state) => {
    const tape = state.tapes.get(tapeId);
    return tape && selectCellContent(tape);
  });

  // A purged tape leaves the store before the grid unmounts its cell.
  if (!content) {
    return null;
  }
  const { title, designId, fontId, stripeColor } = content;
  const detail = formatDetail(t, content);
  return (
    <Tappable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={t('library.tapeLabel', { title, detail })}
      style={{ width }}
      onPress={() => onPress(tapeId)}
      {...pressableProps}>
      <CassetteThumbnail
        title={title}
        designId={designId}
        fontId={fontId}
        stripeColor={stripeColor}
        width={width}
      />
      <View className="flex-row items-center gap-2 pt-2">
        {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        <View className="flex-1">
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="footnote" color="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
});
