import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_LABEL } from '@/constants/designs';
import { NOTE_FONT_FAMILY } from '@/constants/labelFonts';
import { drawTag, getTagRowBox, TAG_ROTATION_DEGREES } from '@/src/artwork/gift/tag';

import { FittedText } from './FittedText';
import { PositionedDrawing } from './PositionedDrawing';

type GiftTagProps = { toText: string; fromText: string; accentColor: string; scale: number };

const TAG_FONT_SIZE_MM = 8.4;

export function GiftTag({ toText, fromText, accentColor, scale }: GiftTagProps): ReactElement {
  const rows = [toText, fromText].filter((text) => text !== '');

  return (
    <View
      style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${TAG_ROTATION_DEGREES}deg` }] }]}>
      <PositionedDrawing drawing={drawTag(accentColor, rows.length > 0)} scale={scale} />
      {rows.map((text, index) => (
        <FittedText
          key={index}
          text={text}
          box={getTagRowBox(index, rows.length)}
          fontFamily={NOTE_FONT_FAMILY}
          maxFontSize={TAG_FONT_SIZE_MM}
          color={LIGHT_LABEL.ink}
          scale={scale}
        />
      ))}
    </View>
  );
}
