import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Drawing } from '@/src/artwork/drawing';

import { DrawingSvg } from './DrawingSvg';
import { getFrameStyle } from './layout';

type PositionedDrawingProps = { drawing: Drawing; scale: number };

/** Shows `drawing` at its bounds, measured from the parent's top left corner. */
export function PositionedDrawing({ drawing, scale }: PositionedDrawingProps): ReactElement {
  return (
    <View style={getFrameStyle(drawing.bounds, scale)}>
      <DrawingSvg drawing={drawing} />
    </View>
  );
}
