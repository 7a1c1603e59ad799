import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { BOLD_PRINT_FONT_FAMILY } from '@/constants/labelFonts';
import { WHITE } from '@/src/artwork/color';
import { insetRect, type Rect } from '@/src/artwork/paths';
import { getFrameStyle } from '@/src/components/cassette/layout';
import { BLEED } from '@/src/jcard/dimensions';

const BAND = { y: 57, height: 9.5 };
const BAND_OVERHANG = 20;
const BAND_COLOR = '#000000A0';
const FONT_SIZE = 5.5;

/** A slanted band across the card, below the title. `scale` is in points per millimeter. */
export function Watermark({ trim, scale }: { trim: Rect; scale: number }): ReactNode {
  const { t } = useTranslation();
  const bleedRect = insetRect(trim, -BLEED);
  const bandRect = { ...BAND, x: -BAND_OVERHANG, width: bleedRect.width + 2 * BAND_OVERHANG };

  return (
    <View className="overflow-hidden" style={getFrameStyle(bleedRect, scale)}>
      <View
        className="items-center justify-center"
        style={{
          ...getFrameStyle(bandRect, scale),
          backgroundColor: BAND_COLOR,
          transform: [{ rotate: '-10deg' }],
        }}>
        <Text
          allowFontScaling={false}
          className="uppercase"
          style={{
            color: WHITE,
            fontFamily: BOLD_PRINT_FONT_FAMILY,
            fontSize: FONT_SIZE * scale,
            letterSpacing: scale,
          }}>
          {t('common.watermark')}
        </Text>
      </View>
    </View>
  );
}
