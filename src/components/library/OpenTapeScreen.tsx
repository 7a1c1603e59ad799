import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';

import { useOpenTape } from './useOpenTape';

export function OpenTapeScreen(): ReactNode {
  const { t } = useTranslation();
  const { openTapeFile, pasteTapeLink } = useOpenTape(router.replace);

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('library.openTape.title')} />
      <ScreenScrollView>
        <InsetSection footer={t('library.openTape.footer')}>
          <InsetRow
            icon="file"
            title={t('library.openTape.file')}
            subtitle={t('library.openTape.fileHint')}
            onPress={openTapeFile}
          />
          <InsetRow
            icon="link"
            title={t('library.openTape.link')}
            subtitle={t('library.openTape.linkHint')}
            onPress={pasteTapeLink}
          />
        </InsetSection>
      </ScreenScrollView>
    </Screen>
  );
}
