import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/ui/AppText';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { isRequiredService, type RequiredService } from '@/src/hooks/useConnectionGate';
import { useScreenRouter } from '@/src/hooks/useScreenRouter';
import { STREAMING_SERVICES, type StreamingService } from '@/src/tape/types';

import { ServiceCard } from './ServiceCard';

type Props = {
  /** Set when an action waits for a connection. The sheet then closes once it is made. */
  required?: RequiredService;
};

export function ConnectServicesScreen({ required }: Props): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenRouter();

  function handleConnected(service: StreamingService): void {
    if (isRequiredService(service, required)) {
      closeScreen();
    }
  }

  return (
    <Screen variant="sheet">
      <ScreenHeader leading="close" title={t('streaming.connectTitle')} />
      <ScreenScrollView>
        <AppText color="secondary" className="px-4 text-center">
          {required && required !== 'any'
            ? t('streaming.connectIntroForService', { service: t(`streaming.names.${required}`) })
            : t('streaming.connectIntro')}
        </AppText>
        {STREAMING_SERVICES.map((service) => (
          <ServiceCard
            key={service}
            service={service}
            onConnected={() => handleConnected(service)}
          />
        ))}
        <AppText variant="footnote" color="secondary" className="px-4 text-center">
          {t('streaming.connectFooter')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
