import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatTrackLabel } from '@/src/components/tape/formatTrackLabel';
import { LinerNotes } from '@/src/components/tape/LinerNotes';
import { TrackNumber } from '@/src/components/tape/TrackNumber';
import { TrackSummary } from '@/src/components/tape/TrackSummary';
import { WatermarkBand } from '@/src/components/tape/WatermarkBand';
import { AppText } from '@/src/components/ui/AppText';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { SharePayload } from '@/src/sharing/sharePayload';
import { getSideTracks } from '@/src/tape/sides';
import { SIDES } from '@/src/tape/types';

/** The title, liner notes and both tracklists of an unwrapped tape. */
export function TapeContents({ payload }: { payload: SharePayload }): ReactNode {
  const { t } = useTranslation();
  const filledSides = SIDES.filter((side) => getSideTracks(payload, side).length > 0);
  useAnnouncement(payload.title);

  return (
    <View className="gap-5">
      <View className="gap-2">
        <AppText role="heading" variant="title" className="text-center">
          {payload.title}
        </AppText>
        {payload.watermark && <WatermarkBand />}
      </View>
      <LinerNotes tape={payload} />
      {filledSides.map((side) => (
        <InsetSection key={side} title={t('common.side', { side })}>
          {getSideTracks(payload, side).map((track) => (
            <View
              key={track.position}
              accessible
              aria-label={formatTrackLabel(t, track, track.note)}
              className="flex-row px-4">
              <TrackSummary track={track} leading={<TrackNumber position={track.position} />} />
            </View>
          ))}
        </InsetSection>
      ))}
    </View>
  );
}
