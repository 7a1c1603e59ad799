import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button of at least 44 pt with pressed and disabled states. */
export function Tappable({ className = '', ...pressableProps }: PressableProps): ReactNode {
  const opacityClass = pressableProps.disabled ? 'opacity-40' : 'opacity-100';

  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${opacityClass} ${className}`}
      {...pressableProps}
    />
  );
}
