import type { ReactNode } from 'react';
import { View } from 'react-native';

import { triggerHaptic } from '@/src/theme/haptics';

import { AppText, MAX_CONTROL_FONT_SCALE } from './AppText';
import { Tappable } from './Tappable';

type Props<Value> = {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onChange,
}: Props<Value>): ReactNode {
  function selectValue(value: Value): void {
    triggerHaptic('selection');
    onChange(value);
  }

  return (
    <View role="radiogroup" className="flex-row rounded-[11px] bg-fill">
      {values.map((value) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          className="flex-1 p-[3px]"
          onPress={() => selectValue(value)}>
          <View
            className={`grow justify-center rounded-lg px-1 ${value === selectedValue ? 'bg-raised' : 'bg-fill'}`}>
            <AppText
              variant="control"
              className="text-center"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {getLabel(value)}
            </AppText>
          </View>
        </Tappable>
      ))}
    </View>
  );
}
