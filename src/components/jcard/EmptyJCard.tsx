import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CassetteThumbnail } from '@/src/components/cassette/CassetteThumbnail';
import { useOpenTrackSearch } from '@/src/components/editor/useOpenTrackSearch';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import type { Tape } from '@/src/tape/types';

export function EmptyJCard({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const openTrackSearch = useOpenTrackSearch(tape.id);

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<CassetteThumbnail {...tape} width={200} />}
        title={t('common.emptyTape')}
        hint={t('jCard.emptyHint')}>
        {tape.origin === 'own' && (
          <Button label={t('jCard.addSongs')} onPress={() => openTrackSearch('A')} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
