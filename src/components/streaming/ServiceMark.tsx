import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { APPLE_MUSIC_RED, SERVICE_BRANDS } from '@/constants/serviceBrands';
import type { StreamingService } from '@/src/tape/types';
import { usePalette } from '@/src/theme/PaletteProvider';

type Props = { service: StreamingService; size?: number };

/** Spotify requires at least 21 px, and a black or white mark on any other background colour. */
export function ServiceMark({ service, size = 22 }: Props): ReactNode {
  const palette = usePalette();
  const isAppleMusic = service === 'appleMusic';

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {isAppleMusic && <Rect x={3} y={3} width={18} height={18} fill={palette.onFill} />}
      <Path
        d={SERVICE_BRANDS[service].markPath}
        fill={isAppleMusic ? APPLE_MUSIC_RED : palette.primary}
      />
    </Svg>
  );
}
