import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIGHT_LABEL } from '@/constants/designs';
import { AppText, MAX_CONTROL_FONT_SCALE } from '@/src/components/ui/AppText';

export function WatermarkBand(): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      className="self-center rounded-full px-3.5 py-1"
      style={{ backgroundColor: LIGHT_LABEL.ink }}>
      <AppText
        variant="badge"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{ color: LIGHT_LABEL.paper }}>
        {t('common.watermark')}
      </AppText>
    </View>
  );
}
