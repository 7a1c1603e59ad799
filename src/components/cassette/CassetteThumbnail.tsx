import { memo, useMemo, type ReactElement } from 'react';

import { getDesign } from '@/constants/designs';
import { drawCassetteThumbnail } from '@/src/artwork/cassette/drawCassette';

import { CassetteBase } from './CassetteBase';
import type { CassetteLabel } from './types';

type CassetteThumbnailProps = CassetteLabel & { width: number };

/** A static, decorative cassette for grids and pickers. */
export const CassetteThumbnail = memo(function CassetteThumbnail({
  title,
  designId,
  fontId,
  stripeColor,
  width,
}: CassetteThumbnailProps): ReactElement {
  const design = getDesign(designId);
  const drawing = useMemo(() => drawCassetteThumbnail(design, stripeColor), [design, stripeColor]);

  return (
    <CassetteBase
      drawing={drawing}
      title={title}
      titleColor={design.label.ink}
      fontId={fontId}
      width={width}
    />
  );
});
