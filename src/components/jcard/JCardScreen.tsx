import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import type { Tape } from '@/src/tape/types';

import { EmptyJCard } from './EmptyJCard';
import { JCardExporter } from './JCardExporter';

export function JCardScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen variant="sheet">
      <ScreenHeader title={t('jCard.title')} leading="close" />
      {tape.tracks.length > 0 ? <JCardExporter tape={tape} /> : <EmptyJCard tape={tape} />}
    </Screen>
  );
}
