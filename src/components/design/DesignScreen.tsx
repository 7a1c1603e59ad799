import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DESIGN_TIERS } from '@/constants/designs';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { canChooseDesign } from '@/src/entitlement/freeTier';
import { usePinnedCassetteWidth } from '@/src/hooks/useContentWidth';
import { useEditTape } from '@/src/hooks/useEditTape';
import { usePremiumGate } from '@/src/hooks/usePremiumGate';
import type { Tape, TapeDetails } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

import { FontPicker } from './FontPicker';
import { ShellCarousel } from './ShellCarousel';
import { StripeColorWheel } from './StripeColorWheel';
import { StripePicker } from './StripePicker';

export function DesignScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const editTape = useEditTape(tape.id);
  const runPremiumGate = usePremiumGate();
  const previewWidth = usePinnedCassetteWidth();
  const [isWheelOpen, setIsWheelOpen] = useState(false);

  function updateDetails(changes: Partial<TapeDetails>): void {
    editTape((current) => ({ ...current, ...changes }));
  }

  function chooseDesign(designId: string): void {
    // After a lapse, the applied design stays without asking for Premium.
    if (designId === tape.designId) {
      return;
    }
    triggerHaptic('selection');
    runPremiumGate(
      (entitlement) => canChooseDesign(designId, entitlement),
      () => updateDetails({ designId }),
      { tapeId: tape.id, designId }
    );
  }

  function closeWheel(): void {
    setIsWheelOpen(false);
  }

  return (
    <Screen>
      {/* A drag on the wheel must not start the back gesture. */}
      <Stack.Screen options={{ gestureEnabled: !isWheelOpen }} />
      <ScreenHeader
        title={isWheelOpen ? t('design.customStripeTitle') : t('design.title')}
        onStepBack={isWheelOpen ? closeWheel : undefined}
      />
      <View className="pb-3 pt-1">
        <TapeCassette tape={tape} width={previewWidth} />
      </View>
      {isWheelOpen ? (
        <StripeColorWheel
          initialColor={tape.stripeColor}
          onChange={(stripeColor) => updateDetails({ stripeColor })}
          onDone={closeWheel}
        />
      ) : (
        <ScreenScrollView>
          {DESIGN_TIERS.map((tier) => (
            <ShellCarousel key={tier} tier={tier} tape={tape} onChoose={chooseDesign} />
          ))}
          <FontPicker fontId={tape.fontId} onChoose={(fontId) => updateDetails({ fontId })} />
          <StripePicker
            stripeColor={tape.stripeColor}
            onChoose={(stripeColor) => updateDetails({ stripeColor })}
            onCustomPress={() => setIsWheelOpen(true)}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
