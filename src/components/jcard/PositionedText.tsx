import type { ReactNode } from 'react';
import { Text } from 'react-native';

import FONT_METRICS from '@/src/artwork/fontMetrics.json';
import type { Rect } from '@/src/artwork/paths';
import { getFrameStyle } from '@/src/components/cassette/layout';
import { ALIGN_RATIOS } from '@/src/jcard/text/textRuns';
import type { TextRun } from '@/src/jcard/types';
import type { FontFamily } from '@/src/theme/fontAssets';

/** Both platforms clip glyphs to the line box, so it is much taller than the text. */
const LINE_HEIGHT_EM = 2.2;
/** Pixel rounding must not make the line overflow its frame. */
const FRAME_HEIGHT_EM = 3;

/** Returns the frame before rotation that puts the baseline of `run` at its `x` and `y`. */
function getTextFrame(run: TextRun, fontFamily: FontFamily): Rect {
  const { ascent, descent } = FONT_METRICS[fontFamily];
  // The spare width keeps a line that is wider than estimated from ending in an ellipsis.
  const width = run.isWidthFixed ? run.width + run.fontSize : 2 * run.width + run.fontSize;
  const height = FRAME_HEIGHT_EM * run.fontSize;
  const baseline = ((LINE_HEIGHT_EM + ascent - descent) / 2) * run.fontSize;
  const offset = { x: width * (0.5 - ALIGN_RATIOS[run.align]), y: height / 2 - baseline };
  const center = run.isRotated
    ? { x: run.x - offset.y, y: run.y + offset.x }
    : { x: run.x + offset.x, y: run.y + offset.y };
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Uses `Text` because Android's SVG text does not join Arabic letters. */
export function PositionedText({ run, scale }: { run: TextRun; scale: number }): ReactNode {
  const { spans, fontSize, align, isRotated, isWidthFixed } = run;
  const fontFamily = spans[0]?.fontFamily;
  if (!fontFamily) {
    return null;
  }

  return (
    <Text
      adjustsFontSizeToFit={isWidthFixed}
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        ...getFrameStyle(getTextFrame(run, fontFamily), scale),
        fontFamily,
        fontSize: fontSize * scale,
        lineHeight: fontSize * LINE_HEIGHT_EM * scale,
        includeFontPadding: false,
        textAlign: align,
        transform: isRotated ? [{ rotate: '90deg' }] : [],
      }}>
      {spans.map(({ text, ...spanStyle }, index) => (
        <Text key={index} style={spanStyle}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
