import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STRIPE_SWATCHES } from '@/constants/designs';
import { Icon } from '@/src/components/ui/Icon';
import { Tappable } from '@/src/components/ui/Tappable';
import { triggerHaptic } from '@/src/theme/haptics';

import { OptionCarousel } from './OptionCarousel';

type SwatchProps = { label: string; isSelected: boolean; children: ReactNode; onPress: () => void };

function Swatch({ label, isSelected, children, onPress }: SwatchProps): ReactNode {
  function handlePress(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      className={`size-11 items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent' : 'border-screen'}`}
      onPress={handlePress}>
      {children}
    </Tappable>
  );
}

type Props = { stripeColor: string; onChoose: (color: string) => void; onCustomPress: () => void };

export function StripePicker({ stripeColor, onChoose, onCustomPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isCustom = STRIPE_SWATCHES.every(({ color }) => color !== stripeColor);

  return (
    <OptionCarousel title={t('design.stripe')} gap={0}>
      {STRIPE_SWATCHES.map(({ id, color }) => (
        <Swatch
          key={id}
          label={t(`design.stripes.${id}`)}
          isSelected={color === stripeColor}
          onPress={() => onChoose(color)}>
          <View
            className="size-9 rounded-full border-[0.5px] border-hairline"
            style={{ backgroundColor: color }}
          />
        </Swatch>
      ))}
      <Swatch label={t('design.customStripe')} isSelected={isCustom} onPress={onCustomPress}>
        <View className="size-9 items-center justify-center rounded-full bg-fill">
          <Icon name="design" />
        </View>
      </Swatch>
    </OptionCarousel>
  );
}
