import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { SHADOWS } from '@/src/theme/shadows';

import { AppText, MAX_CONTROL_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = AccessibilityProps & {
  label: string;
  /** With an icon the button is a circle. Without one it is a pill that shows `label`. */
  icon?: IconName;
  onPress: () => void;
};

export function RoundButton({ label, icon, onPress, ...accessibilityProps }: Props): ReactNode {
  return (
    <Tappable
      className="items-center justify-center rounded-full bg-cell"
      style={SHADOWS.control}
      aria-label={label}
      onPress={onPress}
      {...accessibilityProps}>
      {icon ? (
        <Icon name={icon} />
      ) : (
        <AppText
          variant="control"
          color="accent"
          className="px-4"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}
