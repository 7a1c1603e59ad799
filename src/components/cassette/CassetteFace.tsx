import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getDesign } from '@/constants/designs';
import { BOLD_PRINT_FONT_FAMILY, NOTE_FONT_FAMILY } from '@/constants/labelFonts';
import { drawCassetteBody } from '@/src/artwork/cassette/drawCassette';
import {
  DEDICATION_BOX,
  getCassetteScale,
  REELS,
  RUNTIME_BOX,
  WINDOW,
} from '@/src/artwork/cassette/geometry';
import { GLASS_DRAWING } from '@/src/artwork/cassette/reels';
import { getForegroundColor } from '@/src/artwork/color';

import { AnimatedReel } from './AnimatedReel';
import { CassetteBase } from './CassetteBase';
import { FittedText } from './FittedText';
import { getFrameStyle } from './layout';
import { PositionedDrawing } from './PositionedDrawing';
import type { CassetteFaceProps } from './types';

const DEDICATION_FONT_SIZE_MM = 5;
const RUNTIME_FONT_SIZE_MM = 4;

export function CassetteFace({
  title,
  designId,
  fontId,
  stripeColor,
  width,
  side,
  dedication,
  runtime,
  ...motion
}: CassetteFaceProps): ReactElement {
  const design = getDesign(designId);
  const scale = getCassetteScale(width);
  const drawing = useMemo(
    () => drawCassetteBody(design, stripeColor, side),
    [design, stripeColor, side]
  );

  return (
    <CassetteBase
      drawing={drawing}
      title={title}
      titleColor={design.label.ink}
      fontId={fontId}
      width={width}>
      <View
        style={{
          ...getFrameStyle(WINDOW, scale),
          borderRadius: (WINDOW.height / 2) * scale,
          overflow: 'hidden',
        }}>
        {REELS.map((reel) => (
          <AnimatedReel key={reel} reel={reel} scale={scale} {...motion} />
        ))}
      </View>
      <PositionedDrawing drawing={GLASS_DRAWING} scale={scale} />
      <FittedText
        text={runtime}
        box={RUNTIME_BOX}
        fontFamily={BOLD_PRINT_FONT_FAMILY}
        maxFontSize={RUNTIME_FONT_SIZE_MM}
        color={getForegroundColor(stripeColor)}
        scale={scale}
      />
      <FittedText
        text={dedication}
        box={DEDICATION_BOX}
        fontFamily={NOTE_FONT_FAMILY}
        maxFontSize={DEDICATION_FONT_SIZE_MM}
        color={design.label.ink}
        scale={scale}
      />
    </CassetteBase>
  );
}
