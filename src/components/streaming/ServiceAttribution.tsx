import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SERVICE_BRANDS } from '@/constants/serviceBrands';
import { AppText } from '@/src/components/ui/AppText';
import { Tappable } from '@/src/components/ui/Tappable';
import { useOpenUrl } from '@/src/hooks/useOpenUrl';
import type { StreamingService } from '@/src/tape/types';

import { ServiceMark } from './ServiceMark';

/** The name, mark and link back that a provider requires beside its metadata and artwork. */
export function ServiceAttribution({ service }: { service: StreamingService }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Tappable
      role="link"
      className="flex-row items-center gap-2 self-start"
      onPress={() => openUrl(SERVICE_BRANDS[service].homeUrl)}>
      <ServiceMark service={service} />
      <AppText variant="footnote" color="secondary">
        {t('streaming.attribution', { service: t(`streaming.names.${service}`) })}
      </AppText>
    </Tappable>
  );
}
