import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FONT_LICENCES } from '@/constants/fontLicences';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('settings.licences')} />
      <ScreenScrollView>
        {FONT_LICENCES.map(({ name, url, fonts }) => (
          <InsetSection key={name} title={name}>
            {fonts.map((font) => (
              <InsetRow key={font.name} title={font.name} subtitle={font.copyright} />
            ))}
            <InsetRow
              icon="text"
              title={t('settings.readLicence')}
              accessory="external"
              onPress={() => openUrl(url)}
            />
          </InsetSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
