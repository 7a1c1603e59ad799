import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { matchTracklist } from '@/src/actions/matchTracklist';
import { MatchFlow } from '@/src/components/review/MatchFlow';
import type { ReviewedTrack } from '@/src/components/review/types';
import { Screen } from '@/src/components/ui/Screen';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useConfirm } from '@/src/hooks/useConfirm';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { countFreeTapeSlots } from '@/src/tape/sides';
import type { Side, StreamingService, Tape } from '@/src/tape/types';
import { parseTracklist } from '@/src/tracklist/parseTracklist';

import { TracklistForm } from './TracklistForm';
import { useImportTracks } from './useImportTracks';

type Props = { tape: Tape; side: Side; service: StreamingService };

export function PasteTracklistScreen({ tape, side, service }: Props): ReactNode {
  const { t } = useTranslation();
  const client = useAppRuntime().streaming.clients[service];
  const confirmAction = useConfirm();
  const { isImported, addTracks } = useImportTracks(tape.id, side);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lines = useMemo(() => parseTracklist(text), [text]);
  const queries = lines.map((line) => line.query);
  const freeSlotCount = countFreeTapeSlots(tape);

  useLeaveGuard(lines.length > 0 && !isImported, () =>
    confirmAction({
      title: t('addTracks.paste.discardTitle'),
      message: t('addTracks.paste.discardMessage'),
      actionLabel: t('common.discard'),
    })
  );

  function addReviewedTracks(reviewedTracks: ReviewedTrack[]): void {
    addTracks(reviewedTracks.map(({ index, track }) => ({ ...track, side: lines[index]?.side })));
  }

  return (
    <Screen variant="sheet">
      {isSubmitted ? (
        <MatchFlow
          title={t('addTracks.paste.title')}
          service={service}
          sources={queries.map((query) => ({ label: query, query }))}
          runMatching={(options) => matchTracklist(client, queries, options)}
          capacity={freeSlotCount}
          getConfirmLabel={(count) => t('addTracks.addSongs', { count })}
          onConfirm={addReviewedTracks}
          onCancel={() => setIsSubmitted(false)}
        />
      ) : (
        <TracklistForm
          text={text}
          lineCount={lines.length}
          freeSlotCount={freeSlotCount}
          onChange={setText}
          onSubmit={() => setIsSubmitted(true)}
        />
      )}
    </Screen>
  );
}
