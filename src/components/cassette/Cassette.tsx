import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CassetteFace } from './CassetteFace';
import type { CassetteProps } from './types';

/** One side of a cassette with animated reels, exposed to screen readers as a single image. */
export const Cassette = memo(function Cassette({
  accessibilityLabel,
  ...faceProps
}: CassetteProps): ReactElement {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={{ width: faceProps.width }}>
      <CassetteFace {...faceProps} />
    </View>
  );
});
