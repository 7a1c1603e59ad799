import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDesign } from '@/constants/designs';
import { Cassette } from '@/src/components/cassette/Cassette';
import { FlippingCassette } from '@/src/components/cassette/FlippingCassette';
import { useIsMotionReduced } from '@/src/hooks/useIsMotionReduced';
import { formatDedication } from '@/src/i18n/formatDedication';
import type { SharedTrack } from '@/src/sharing/sharePayload';
import { getSideDurationMs } from '@/src/tape/sides';
import type { Side, TapeDetails } from '@/src/tape/types';
import { formatDurationMs } from '@/src/utils/formatDurationMs';

/** Both tape packs show in the window at this position. */
const RESTING_PROGRESS = 0.35;

type Props = {
  tape: TapeDetails & { tracks: readonly SharedTrack[] };
  width: number;
  side?: Side;
  progress?: number;
  isSpinning?: boolean;
  /** Animates a change of `side`, at the cost of drawing both faces. */
  canFlip?: boolean;
};

/** The cassette of a stored or incoming tape. It rests when unfocused or under reduced motion. */
export function TapeCassette({
  tape,
  width,
  side = 'A',
  progress = RESTING_PROGRESS,
  isSpinning = true,
  canFlip = false,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();
  const design = getDesign(tape.designId).name;
  const CassetteComponent = canFlip ? FlippingCassette : Cassette;

  return (
    <View className="items-center">
      <CassetteComponent
        title={tape.title}
        designId={tape.designId}
        fontId={tape.fontId}
        stripeColor={tape.stripeColor}
        width={width}
        side={side}
        dedication={formatDedication(t, tape)}
        runtime={formatDurationMs(getSideDurationMs(tape, side))}
        progress={progress}
        isSpinning={isSpinning && isFocused && !isMotionReduced}
        isMotionReduced={isMotionReduced}
        accessibilityLabel={t('common.cassetteLabel', { title: tape.title, design, side })}
      />
    </View>
  );
}
