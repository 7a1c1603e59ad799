import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DESIGN_TIERS, getDesign } from '@/constants/designs';
import { TapeCassette } from '@/src/components/tape/TapeCassette';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/src/components/ui/ScreenScrollView';
import { canChooseDesign } from '@/src/entitlement/freeTier';
import { useConfirm } from '@/src/hooks/useConfirm';
import { usePinnedCassetteWidth } from '@/src/hooks/useContentWidth';
import { useEditTape } from '@/src/hooks/useEditTape';
import { usePremiumGate } from '@/src/hooks/usePremiumGate';
import { useEntitlement } from '@/src/hooks/useStores';
import type { Tape, TapeDetails } from '@/src/tape/types';
import { triggerHaptic } from '@/src/theme/haptics';

import { FontPicker } from './FontPicker';
import { ShellCarousel } from './ShellCarousel';
import { StripeColorWheel } from './StripeColorWheel';
import { StripePicker } from './StripePicker';

export function DesignScreen({ tape }: { tape: Tape }): ReactNode {
  const { t } = useTranslation();
  const editTape = useEditTape(tape.id);
  const entitlement = useEntitlement();
  const confirmAction = useConfirm();
  const runPremiumGate = usePremiumGate();
  const previewWidth = usePinnedCassetteWidth();
  const [isWheelOpen, setIsWheelOpen] = useState(false);

  function updateDetails(changes: Partial<TapeDetails>): void {
    editTape((current) => ({ ...current, ...changes }));
  }

  /** After a lapse, replacing a Premium design with a free one cannot be undone. */
  async function confirmDesignChange(designId: string): Promise<boolean> {
    if (canChooseDesign(tape.designId, entitlement) || !canChooseDesign(designId, entitlement)) {
      return true;
    }
    return confirmAction({
      title: t('design.confirmReplace.title', { name: getDesign(tape.designId).name }),
      message: t('design.confirmReplace.message'),
      actionLabel: t('design.confirmReplace.action'),
    });
  }

  async function chooseDesign(designId: string): Promise<void> {
    if (designId === tape.designId || !(await confirmDesignChange(designId))) {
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
