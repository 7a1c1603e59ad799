import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextProps } from 'react-native';

import { LIGHT_LABEL } from '@/constants/designs';
import { BOLD_PRINT_FONT_FAMILY, PRINT_FONT_FAMILY } from '@/constants/labelFonts';
import { getSideTracks } from '@/src/tape/sides';
import { SIDES, type Side, type Tape } from '@/src/tape/types';

/** In frame units. The rows of the longer side share `LIST_HEIGHT`. */
const LIST_HEIGHT = 306;
const MAX_ROW_HEIGHT = 35;

function buildLineProps(fontFamily: string, fontSize: number): TextProps {
  return {
    numberOfLines: 1,
    allowFontScaling: false,
    style: {
      fontFamily,
      fontSize,
      lineHeight: fontSize * 1.2,
      color: LIGHT_LABEL.ink,
      textAlign: 'left',
    },
  };
}

type Props = { tape: Tape; side: Side; scale: number };

export function TapeImageTracklist({ tape, side, scale }: Props): ReactNode {
  const { t } = useTranslation();
  const tracks = getSideTracks(tape, side);
  const rowCount = Math.max(...SIDES.map((eachSide) => getSideTracks(tape, eachSide).length));
  const rowHeight = Math.min(MAX_ROW_HEIGHT, LIST_HEIGHT / rowCount) * scale;
  const titleProps = buildLineProps(BOLD_PRINT_FONT_FAMILY, rowHeight * 0.41);
  const artistProps = buildLineProps(PRINT_FONT_FAMILY, rowHeight * 0.35);

  if (tracks.length === 0) {
    return null;
  }
  return (
    <View className="flex-1">
      <Text {...buildLineProps(BOLD_PRINT_FONT_FAMILY, 13 * scale)}>
        {t('common.side', { side }).toUpperCase()}
      </Text>
      <View
        style={{ height: 2 * scale, marginVertical: 3 * scale, backgroundColor: tape.stripeColor }}
      />
      {tracks.map((track) => (
        <View key={track.id} className="justify-center" style={{ height: rowHeight }}>
          <Text {...titleProps}>{track.title}</Text>
          <Text {...artistProps}>{track.artist}</Text>
        </View>
      ))}
    </View>
  );
}
