import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceMark } from '@/src/components/streaming/ServiceMark';
import { InsetRow } from '@/src/components/ui/InsetRow';
import { InsetSection } from '@/src/components/ui/InsetSection';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { useAppRuntime } from '@/src/hooks/useAppRuntime';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { useConnectionStates } from '@/src/hooks/useStores';
import { STREAMING_SERVICES } from '@/src/tape/types';

import { PreferenceSections } from './PreferenceSections';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useAppRuntime().services;
  const { openScreen } = useScreenRouter();
  const connectionStates = useConnectionStates();

  return (
    <Screen variant="grouped">
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <InsetSection title={t('settings.services')}>
          {STREAMING_SERVICES.map((service) => (
            <InsetRow
              key={service}
              leading={<ServiceMark service={service} />}
              title={t(`streaming.names.${service}`)}
              value={t(`streaming.states.${connectionStates[service]}`)}
              accessory="chevron"
              onPress={() => openScreen('/connect')}
            />
          ))}
        </InsetSection>
        <SubscriptionSection />
        <PreferenceSections />
        <InsetSection title={t('settings.about')}>
          <InsetRow icon="info" title={t('settings.version')} value={device.appVersion} />
          <InsetRow
            icon="privacy"
            title={t('settings.privacy.title')}
            accessory="chevron"
            onPress={() => openScreen('/privacy')}
          />
          <InsetRow
            icon="font"
            title={t('settings.licences')}
            accessory="chevron"
            onPress={() => openScreen('/licences')}
          />
        </InsetSection>
      </ScreenScrollView>
    </Screen>
  );
}
