import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import { SHADOWS } from '@/src/theme/shadows';

type Props = { smallerScale?: number; largerScale?: number; onZoom: (scale: number) => void };

export function ZoomButtons({ smallerScale, largerScale, onZoom }: Props): ReactNode {
  const { t } = useTranslation();
  const buttons = [
    { name: 'zoomOut', scale: smallerScale },
    { name: 'zoomIn', scale: largerScale },
  ] as const;

  return (
    <View
      className="absolute right-4 top-2.5 flex-row rounded-full bg-cell px-1"
      style={SHADOWS.floating}>
      {buttons.map(({ name, scale }) => (
        <Tappable
          key={name}
          aria-label={t(`jCard.${name}`)}
          className="items-center justify-center"
          disabled={scale === undefined}
          onPress={() => scale !== undefined && onZoom(scale)}>
          <Icon name={name} />
        </Tappable>
      ))}
    </View>
  );
}
