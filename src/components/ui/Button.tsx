import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/src/theme/PaletteProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { className: 'bg-accentFill py-3.5', color: 'onFill', text: 'heading' },
  secondary: { className: 'bg-fill py-3.5', color: 'accent', text: 'heading' },
  destructive: { className: 'bg-fill py-3.5', color: 'destructive', text: 'heading' },
  plain: { className: 'py-2', color: 'accent', text: 'body' },
} as const;

type Props = {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const { className, color, text } = VARIANTS[variant];

  return (
    <Tappable
      className={`flex-row items-center justify-center gap-2 rounded-[14px] px-4 ${className}`}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}>
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <AppText variant={text} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
