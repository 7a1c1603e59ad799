import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getLabelFont } from '@/constants/labelFonts';
import {
  CASSETTE_BOUNDS,
  getCassetteHeight,
  getCassetteScale,
  SHELL,
  SHELL_CORNER_RADIUS,
  TITLE_BOX,
} from '@/src/artwork/cassette/geometry';
import type { Drawing } from '@/src/artwork/drawing';

import { FittedText } from './FittedText';
import { ARTWORK_ROOT_STYLE, getFrameStyle } from './layout';
import { PositionedDrawing } from './PositionedDrawing';

type CassetteBaseProps = {
  drawing: Drawing;
  title: string;
  titleColor: string;
  fontId: string;
  width: number;
  /** Positioned from the shell's top left corner. */
  children?: ReactNode;
};

const TITLE_FONT_SIZE_MM = 8;

/** The shadow, artwork and title of a cassette, hidden from screen readers. */
export function CassetteBase({
  drawing,
  title,
  titleColor,
  fontId,
  width,
  children,
}: CassetteBaseProps): ReactElement {
  const scale = getCassetteScale(width);
  const font = getLabelFont(fontId);

  return (
    <View aria-hidden style={{ width, height: getCassetteHeight(width), ...ARTWORK_ROOT_STYLE }}>
      <View
        style={{
          ...getFrameStyle({ ...SHELL, x: -CASSETTE_BOUNDS.x }, scale),
          borderRadius: SHELL_CORNER_RADIUS * scale,
          boxShadow: `0 ${1.4 * scale}px ${3.4 * scale}px rgba(0, 0, 0, 0.24)`,
        }}>
        <PositionedDrawing drawing={drawing} scale={scale} />
        <FittedText
          text={title}
          box={TITLE_BOX}
          fontFamily={font.family}
          maxFontSize={TITLE_FONT_SIZE_MM * font.sizeFactor}
          color={titleColor}
          scale={scale}
        />
        {children}
      </View>
    </View>
  );
}
