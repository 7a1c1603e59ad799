import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_DESIGN, DEFAULT_STRIPE_COLOR } from '@/constants/designs';
import { DEFAULT_LABEL_FONT } from '@/constants/labelFonts';
import { CassetteThumbnail } from '@/src/components/cassette/CassetteThumbnail';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useTapeStore } from '@/src/hooks/useStores';
import type { TapeOrigin } from '@/src/tape/types';

import { useOpenTape } from './useOpenTape';

type Props = { list: TapeOrigin | 'search'; onNewTape: () => void };

export function LibraryEmptyState({ list, onNewTape }: Props): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useScreenRouter();
  const { openTapeFile, pasteTapeLink } = useOpenTape(openScreen);
  const hasLoadFailed = useTapeStore((state) => state.hasLoadFailed);
  const loadTapes = useTapeStore((state) => state.loadTapes);

  if (hasLoadFailed) {
    return (
      <EmptyState
        icon="warning"
        title={t('library.loadFailed.title')}
        hint={t('library.loadFailed.hint')}>
        <Button label={t('common.retry')} onPress={loadTapes} />
      </EmptyState>
    );
  }
  if (list === 'search') {
    return (
      <EmptyState
        icon="search"
        title={t('library.noResults.title')}
        hint={t('library.noResults.hint')}
      />
    );
  }
  if (list === 'received') {
    return (
      <EmptyState
        icon="gift"
        title={t('library.emptyReceived.title')}
        hint={t('library.emptyReceived.hint')}>
        <Button variant="secondary" label={t('library.openTape.file')} onPress={openTapeFile} />
        <Button variant="secondary" label={t('library.openTape.link')} onPress={pasteTapeLink} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={
        <CassetteThumbnail
          title=""
          designId={DEFAULT_DESIGN.id}
          fontId={DEFAULT_LABEL_FONT.id}
          stripeColor={DEFAULT_STRIPE_COLOR}
          width={250}
        />
      }
      title={t('library.empty.title')}
      hint={t('library.empty.hint')}>
      <Button label={t('library.empty.action')} onPress={onNewTape} />
      <Button variant="plain" label={t('library.openTape.file')} onPress={openTapeFile} />
    </EmptyState>
  );
}
