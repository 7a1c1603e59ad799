import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import type { JCardLayout } from '@/src/jcard/types';

import { JCardPage } from './JCardPage';
import { getZoomLimits, type Size } from './zoom';
import { ZoomView } from './ZoomView';

type Props = { title: string; layout: JCardLayout; hasWatermark: boolean };

export function JCardPreview({ title, layout, hasWatermark }: Props): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const paper = t(`jCard.paper.${layout.paperId}`);

  function measureViewport(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setViewport({ width, height });
  }

  return (
    <View
      testID="j-card-viewport"
      className="min-h-40 flex-1 overflow-hidden bg-fill"
      onLayout={measureViewport}>
      {viewport.height > 0 && (
        <ZoomView
          // A resized viewport fits the card again.
          key={`${viewport.width}x${viewport.height}`}
          label={t('jCard.preview', { title, paper, panelCount: layout.panels.length })}
          limits={getZoomLimits(viewport, layout.page, layout.drawing.bounds)}>
          {(scale) => <JCardPage layout={layout} scale={scale} hasWatermark={hasWatermark} />}
        </ZoomView>
      )}
    </View>
  );
}
