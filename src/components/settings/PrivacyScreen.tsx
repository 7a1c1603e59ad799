import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';

const SECTION_IDS = ['collection', 'storage', 'services', 'sharing', 'purchases'] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('settings.privacy.title')} />
      <ScreenScrollView>
        <InsetSection>
          {SECTION_IDS.map((id) => (
            <View key={id} className="gap-1 p-4">
              <AppText role="heading" variant="heading">
                {t(`settings.privacy.sections.${id}.title`)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {t(`settings.privacy.sections.${id}.body`)}
              </AppText>
            </View>
          ))}
        </InsetSection>
      </ScreenScrollView>
    </Screen>
  );
}
