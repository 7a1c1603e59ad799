import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { getDesign, LIGHT_LABEL } from '@/constants/designs';
import { mixColors } from '@/src/artwork/color';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { WatermarkBand } from '@/src/components/tape/WatermarkBand';
import { SIDES, type Tape } from '@/src/tape/types';

import { TapeImageTracklist } from './TapeImageTracklist';

/** The picture is laid out in a 9:16 story frame of this size, then scaled to `width`. */
const FRAME = { width: 360, height: 640 };

/** Three diagonal bands behind the cassette, which echo the label's stripes. */
const BANDS = [
  { path: 'M0 210L360 70V190L0 330Z', opacity: 1 },
  { path: 'M0 342L360 202V226L0 366Z', opacity: 0.65 },
  { path: 'M0 378L360 238V252L0 392Z', opacity: 0.35 },
];

type Props = { tape: Tape; width: number; hasWatermark: boolean };

export function TapeImage({ tape, width, hasWatermark }: Props): ReactNode {
  const scale = width / FRAME.width;
  const height = FRAME.height * scale;
  const backgroundColor = mixColors(getDesign(tape.designId).shellColor, LIGHT_LABEL.paper, 0.6);

  return (
    <View
      className="justify-center"
      style={{ width, height, padding: 22 * scale, gap: 14 * scale }}>
      <Svg
        style={StyleSheet.absoluteFill}
        width={width}
        height={height}
        viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
        <Rect {...FRAME} fill={backgroundColor} />
        {BANDS.map(({ path, opacity }) => (
          <Path key={path} d={path} fill={tape.stripeColor} opacity={opacity} />
        ))}
      </Svg>
      <TapeCassette tape={tape} width={316 * scale} isSpinning={false} />
      <View
        className="flex-row"
        style={{
          backgroundColor: LIGHT_LABEL.paper,
          borderRadius: 8 * scale,
          padding: 12 * scale,
          gap: 12 * scale,
        }}>
        {SIDES.map((side) => (
          <TapeImageTracklist key={side} tape={tape} side={side} scale={scale} />
        ))}
      </View>
      {hasWatermark && <WatermarkBand />}
    </View>
  );
}
