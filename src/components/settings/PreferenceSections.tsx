import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { usePreferences } from '@/src/hooks/useStores';
import { useUpdatePreferences } from '@/src/hooks/useUpdatePreferences';
import {
  APPEARANCE_MODES,
  LISTENING_SERVICE_CHOICES,
  REDUCED_MOTION_MODES,
} from '@/src/storage/preferencesStorage';

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <>
      <Section title={t('settings.listeningService')}>
        <SegmentedControl
          values={LISTENING_SERVICE_CHOICES}
          selectedValue={preferences.listeningService}
          getLabel={(choice) =>
            choice === 'ask' ? t('settings.askForService') : t(`streaming.names.${choice}`)
          }
          onChange={(listeningService) => updatePreferences({ listeningService })}
        />
      </Section>
      <Section title={t('settings.appearance')}>
        <SegmentedControl
          values={APPEARANCE_MODES}
          selectedValue={preferences.appearance}
          getLabel={(mode) => t(`settings.appearanceModes.${mode}`)}
          onChange={(appearance) => updatePreferences({ appearance })}
        />
      </Section>
      <Section title={t('settings.reducedMotion')}>
        <SegmentedControl
          values={REDUCED_MOTION_MODES}
          selectedValue={preferences.reducedMotion}
          getLabel={(mode) => t(`settings.reducedMotionModes.${mode}`)}
          onChange={(reducedMotion) => updatePreferences({ reducedMotion })}
        />
      </Section>
    </>
  );
}
