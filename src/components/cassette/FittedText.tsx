import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';

import { fitText, type TextFrame } from '@/src/artwork/fitText';

import { getFrameStyle } from './layout';

type FittedTextProps = TextFrame & { text: string; color: string; scale: number };

/** Both platforms clip glyphs to the line box, so each line is its own, much taller `Text`. */
const LINE_HEIGHT_EM = 2.2;
/** `adjustsFontSizeToFit` shrinks text to its minimum if pixel rounding makes the line overflow. */
const HEIGHT_TOLERANCE_MM = 2;
/** `adjustsFontSizeToFit` can enlarge smaller text to this many points, which truncates it. */
const MIN_ADJUSTED_FONT_SIZE = 4;

/** Uses `Text` because Android's SVG text does not join Arabic letters. */
export const FittedText = memo(function FittedText({
  text,
  color,
  scale,
  ...frame
}: FittedTextProps): ReactElement {
  const { fontSize, lines } = fitText(text, frame);
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const height = lineHeight + HEIGHT_TOLERANCE_MM;

  return (
    <>
      {lines.map((line, index) => (
        <Text
          key={index}
          adjustsFontSizeToFit={fontSize * scale >= MIN_ADJUSTED_FONT_SIZE}
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            ...getFrameStyle({ ...frame.box, y: line.centerY - lineHeight / 2, height }, scale),
            color,
            fontFamily: frame.fontFamily,
            fontSize: fontSize * scale,
            lineHeight: lineHeight * scale,
            includeFontPadding: false,
            textAlign: 'center',
          }}>
          {line.text}
        </Text>
      ))}
    </>
  );
});
