import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';

import { triggerHaptic } from '@/src/theme/haptics';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  accessibilityLabel?: string;
  /** `radio` for one of several options, `checkbox` for a toggle, `button` for an action. */
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  labelStyle?: TextStyle;
  onPress: () => void;
};

export function Chip({
  label,
  accessibilityLabel = label,
  role,
  isSelected,
  labelStyle,
  onPress,
}: Props): ReactNode {
  const restingColor = role === 'button' ? 'accent' : 'primary';

  function handlePress(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Tappable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      className={`items-center justify-center rounded-[10px] px-3.5 ${isSelected ? 'bg-accentFill' : 'bg-fill'}`}
      onPress={handlePress}>
      <AppText variant="caption" color={isSelected ? 'onFill' : restingColor} style={labelStyle}>
        {label}
      </AppText>
    </Tappable>
  );
}
