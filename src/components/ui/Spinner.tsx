import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/src/theme/PaletteProvider';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <ActivityIndicator
      className="p-6"
      color={palette.secondary}
      accessible
      accessibilityLabel={t('common.loading')}
    />
  );
}
