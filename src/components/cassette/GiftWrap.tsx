import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getDesign } from '@/constants/designs';
import { getCassetteScale } from '@/src/artwork/cassette/geometry';
import { CURL_DRAWING, drawPaperPieces, PAPER, PAPER_MARGIN } from '@/src/artwork/gift/paper';
import { drawRibbonPieces } from '@/src/artwork/gift/ribbon';

import { GiftTag } from './GiftTag';
import { ARTWORK_ROOT_STYLE, getFrameStyle } from './layout';
import { MotionLayer } from './MotionLayer';
import { PositionedDrawing } from './PositionedDrawing';
import { REDUCED_UNWRAP_MOTION, UNWRAP_MOTIONS } from './unwrapMotions';

type GiftWrapProps = {
  designId: string;
  stripeColor: string;
  width: number;
  /** A complete row of the tag, such as "To: Sam". Either row may be empty. */
  toText: string;
  fromText: string;
  /** Runs linearly from 0 to 1 in about two seconds. The wrapping is gone at 0.85. */
  progress: SharedValue<number>;
  isMotionReduced: boolean;
};

const styles = StyleSheet.create({ clipped: { flex: 1, overflow: 'hidden' } });

/** Covers a `Cassette` of the same `width` at the top left corner of their common parent. */
export const GiftWrap = memo(function GiftWrap({
  designId,
  stripeColor,
  width,
  toText,
  fromText,
  progress,
  isMotionReduced,
}: GiftWrapProps): ReactElement {
  const scale = getCassetteScale(width);
  const zeroProgress = useSharedValue(0);
  const layerProps = { scale, progress: isMotionReduced ? zeroProgress : progress };
  const drawings = {
    ...drawPaperPieces(getDesign(designId)),
    ...drawRibbonPieces(stripeColor),
    curl: CURL_DRAWING,
  };

  function renderPiece(name: keyof typeof drawings): ReactElement {
    return (
      <MotionLayer motion={UNWRAP_MOTIONS[name]} {...layerProps}>
        <PositionedDrawing drawing={drawings[name]} scale={scale} />
      </MotionLayer>
    );
  }

  return (
    <View
      aria-hidden
      style={{
        ...getFrameStyle({ ...PAPER, x: -PAPER_MARGIN, y: -PAPER_MARGIN }, scale),
        ...ARTWORK_ROOT_STYLE,
      }}>
      <MotionLayer
        motion={REDUCED_UNWRAP_MOTION}
        progress={isMotionReduced ? progress : zeroProgress}
        scale={scale}>
        {renderPiece('top')}
        {renderPiece('bottom')}
        <MotionLayer motion={UNWRAP_MOTIONS.stripMask} {...layerProps}>
          <View style={styles.clipped}>{renderPiece('strip')}</View>
        </MotionLayer>
        <View style={styles.clipped}>
          {renderPiece('vertical')}
          {renderPiece('horizontal')}
        </View>
        <MotionLayer motion={UNWRAP_MOTIONS.detachedCurl} {...layerProps}>
          {renderPiece('curl')}
        </MotionLayer>
        <MotionLayer motion={UNWRAP_MOTIONS.tag} {...layerProps}>
          <GiftTag toText={toText} fromText={fromText} accentColor={stripeColor} scale={scale} />
        </MotionLayer>
        {renderPiece('tails')}
        {renderPiece('loops')}
        {renderPiece('knot')}
      </MotionLayer>
    </View>
  );
});
