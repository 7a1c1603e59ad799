import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';
import * as v from 'valibot';

import { BottomBar } from '@/src/components/ui/BottomBar';
import { Button } from '@/src/components/ui/Button';
import { hexColorSchema } from '@/src/tape/hexColorSchema';

type Props = { initialColor: string; onChange: (color: string) => void; onDone: () => void };

export function StripeColorWheel({ initialColor, onChange, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  // The picker resets its thumbs whenever `color` changes, so it gets the first value only.
  const [color] = useState(initialColor);
  // The picker also reports a rounded colour while it mounts, which is not the user's choice.
  const hasInteractedRef = useRef(false);

  function handleInteractionStart(): void {
    hasInteractedRef.current = true;
  }

  function handleColorChange(pickedColor: string): void {
    const parsed = v.safeParse(hexColorSchema, pickedColor);
    if (hasInteractedRef.current && parsed.success) {
      onChange(parsed.output);
    }
  }

  return (
    <>
      <View className="w-full max-w-[380px] flex-1 self-center px-8 py-4">
        <ColorPicker
          color={color}
          swatches={false}
          noSnap
          thumbSize={44}
          sliderSize={44}
          onInteractionStart={handleInteractionStart}
          onColorChange={handleColorChange}
          // A tap reports its colour before `onInteractionStart`, and again here.
          onColorChangeComplete={handleColorChange}
        />
      </View>
      <BottomBar>
        <Button label={t('common.done')} onPress={onDone} />
      </BottomBar>
    </>
  );
}
