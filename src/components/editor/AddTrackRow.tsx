import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import { useTapeStore } from '@/src/hooks/useStores';
import { getTape } from '@/src/stores/tapeStore';
import { countFreeSlots, countFreeTapeSlots, getSideTracks } from '@/src/tape/sides';
import type { Side } from '@/src/tape/types';

import { useOpenTrackSearch } from './useOpenTrackSearch';

type Props = { tapeId: string; side: Side };

/** The last row of a side: its Add button, or the reason that nothing can be added. */
export function AddTrackRow({ tapeId, side }: Props): ReactNode {
  const { t } = useTranslation();
  const tape = useTapeStore((state) => getTape(state, tapeId));
  const openTrackSearch = useOpenTrackSearch(tapeId);

  if (countFreeSlots(tape, side) === 0) {
    return (
      <View className="rounded-b-[10px] bg-cell px-4 py-3.5">
        <AppText variant="caption" color="secondary" className="text-center">
          {countFreeTapeSlots(tape) === 0 ? t('editor.tapeFull') : t('editor.sideFull')}
        </AppText>
      </View>
    );
  }
  const label = t('editor.addToSide', { side });
  const cornerClass =
    getSideTracks(tape, side).length === 0 ? 'rounded-[10px]' : 'rounded-b-[10px]';
  return (
    <Tappable
      className={`flex-row items-center gap-3 bg-cell px-4 py-3 ${cornerClass}`}
      aria-label={label}
      onPress={() => openTrackSearch(side)}>
      <View className="w-11 items-center">
        <Icon name="addCircle" size={26} />
      </View>
      <AppText color="accent" className="flex-1">
        {label}
      </AppText>
    </Tappable>
  );
}
