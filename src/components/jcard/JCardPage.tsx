import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { WHITE } from '@/src/artwork/color';
import { ARTWORK_ROOT_STYLE, getFrameStyle } from '@/src/components/cassette/layout';
import { PositionedDrawing } from '@/src/components/cassette/PositionedDrawing';
import type { JCardLayout } from '@/src/jcard/types';
import { SHADOWS } from '@/src/theme/shadows';

import { PositionedText } from './PositionedText';
import { Watermark } from './Watermark';

type Props = { layout: JCardLayout; scale: number; hasWatermark: boolean };

/** The sheet as it prints. `scale` is in points per millimeter. */
export const JCardPage = memo(function JCardPage({
  layout,
  scale,
  hasWatermark,
}: Props): ReactNode {
  const { page, trim, drawing, textRuns } = layout;
  const pageStyle = {
    width: page.width * scale,
    height: page.height * scale,
    backgroundColor: WHITE,
  };

  return (
    <View aria-hidden style={[ARTWORK_ROOT_STYLE, SHADOWS.control, pageStyle]}>
      <View style={getFrameStyle({ ...trim, x: -page.x, y: -page.y }, scale)}>
        <PositionedDrawing drawing={drawing} scale={scale} />
        {textRuns.map((run, index) => (
          <PositionedText key={index} run={run} scale={scale} />
        ))}
        {hasWatermark && <Watermark trim={trim} scale={scale} />}
      </View>
    </View>
  );
});
