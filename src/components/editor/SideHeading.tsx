import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { useTapeStore } from '@/src/hooks/useStores';
import { getTape } from '@/src/stores/tapeStore';
import { MAX_TRACKS_PER_SIDE } from '@/src/tape/limits';
import { getSideDurationMs, getSideTracks } from '@/src/tape/sides';
import { getRemainingSideMs } from '@/src/tape/tapeLength';
import type { Side } from '@/src/tape/types';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

function RemainingTime({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const time = formatDurationMs(Math.abs(remainingMs));
  const isOver = remainingMs < 0;

  return (
    <AppText variant="footnote" color={isOver ? 'destructive' : 'success'}>
      {isOver ? t('editor.length.over', { time }) : t('editor.length.remaining', { time })}
    </AppText>
  );
}

type Props = { tapeId: string; side: Side };

export function SideHeading({ tapeId, side }: Props): ReactNode {
  const { t } = useTranslation();
  const tape = useTapeStore((state) => getTape(state, tapeId));
  const remainingMs = getRemainingSideMs(tape, side);

  return (
    <View accessible role="heading" className="flex-row flex-wrap gap-x-2.5 px-4 pb-1.5 pt-6">
      <AppText variant="sectionTitle" color="secondary" className="grow">
        {t('common.side', { side })}
      </AppText>
      <AppText variant="footnote" color="secondary">
        {t('editor.sideSummary', {
          trackCount: getSideTracks(tape, side).length,
          maxCount: MAX_TRACKS_PER_SIDE,
          runtime: formatDurationMs(getSideDurationMs(tape, side)),
        })}
      </AppText>
      {remainingMs !== undefined && <RemainingTime remainingMs={remainingMs} />}
    </View>
  );
}
