import { memo, useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { collectGradients, type Drawing, type Paint } from '@/src/artwork/drawing';

type DrawingSvgProps = { drawing: Drawing };

/** Fills its parent, which must have the aspect ratio of `drawing.bounds`. */
export const DrawingSvg = memo(function DrawingSvg({ drawing }: DrawingSvgProps): ReactElement {
  const { bounds, layers } = drawing;
  const instanceId = useId();
  const gradients = collectGradients(layers);
  const getGradientId = (index: number): string => `${instanceId}gradient${index}`;
  const getClipId = (index: number): string => `${instanceId}clip${index}`;
  const resolvePaint = (paint: Paint = 'none'): string =>
    typeof paint === 'string' ? paint : `url(#${getGradientId(gradients.indexOf(paint))})`;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}>
      <Defs>
        {gradients.map(({ stops, ...axis }, index) => (
          <LinearGradient
            key={index}
            id={getGradientId(index)}
            gradientUnits="userSpaceOnUse"
            {...axis}>
            {stops.map(({ offset, color, opacity }, stopIndex) => (
              <Stop key={stopIndex} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        ))}
        {layers.map(
          ({ clipPath }, index) =>
            clipPath !== undefined && (
              <ClipPath key={index} id={getClipId(index)}>
                <Path d={clipPath} />
              </ClipPath>
            )
        )}
      </Defs>
      {layers.map(({ shapes, clipPath }, index) => (
        <G key={index} clipPath={clipPath && `url(#${getClipId(index)})`} strokeLinejoin="round">
          {shapes.map(({ fill, stroke, ...attributes }, shapeIndex) => (
            <Path
              key={shapeIndex}
              fill={resolvePaint(fill)}
              stroke={resolvePaint(stroke)}
              {...attributes}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
