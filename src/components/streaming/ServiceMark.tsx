import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { SERVICE_BRANDS } from '@/constants/serviceBrands';
import type { StreamingService } from '@/src/tape/types';
import { usePalette } from '@/src/theme/PaletteProvider';

type Props = { service: StreamingService; size?: number };

/** Spotify requires its mark to be at least 21 px. */
export function ServiceMark({ service, size = 22 }: Props): ReactNode {
  const palette = usePalette();
  const { markPath, color } = SERVICE_BRANDS[service];

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={markPath} fill={color ?? palette.primary} />
    </Svg>
  );
}
