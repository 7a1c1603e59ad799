import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTrackLabel } from '@/src/components/tape/formatTrackLabel';
import { TrackSummary } from '@/src/components/tape/TrackSummary';
import { Tappable, type TappableProps } from '@/src/components/ui/Tappable';
import type { CatalogTrack } from '@/src/tape/types';

type Props = TappableProps & { track: CatalogTrack; detail?: string; trailing?: ReactNode };

export function CatalogTrackRow({ track, detail, trailing, ...pressableProps }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Tappable
      className="flex-row items-center gap-3 px-4"
      aria-label={formatTrackLabel(t, track, detail)}
      {...pressableProps}>
      <TrackSummary track={track} detail={detail} />
      {trailing}
    </Tappable>
  );
}
