import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Toolbar } from '@/src/components/ui/Toolbar';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useShowNotice } from '@/src/hooks/useStores';
import { findSideWithFreeSlot } from '@/src/tape/sides';
import type { Tape } from '@/src/tape/types';

import { useOpenTrackSearch } from './useOpenTrackSearch';

export function EditorToolbar({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const openTrackSearch = useOpenTrackSearch(tape.id);
  const showNotice = useShowNotice();

  function addTracks(): void {
    const side = findSideWithFreeSlot(tape);
    if (side) {
      openTrackSearch(side);
    } else {
      showNotice(t('editor.tapeFull'));
    }
  }

  return (
    <Toolbar
      items={[
        { icon: 'addCircle', label: t('editor.addTracks'), onPress: addTracks },
        {
          icon: 'design',
          label: t('design.title'),
          onPress: () => openScreen(`/tape/${tape.id}/design`),
        },
        {
          icon: 'share',
          label: t('common.share'),
          onPress: () => openScreen(`/tape/${tape.id}/share`),
        },
      ]}
    />
  );
}
