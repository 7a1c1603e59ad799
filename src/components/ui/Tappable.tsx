import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TappableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void };

/** The base of every control: a button of at least 44 pt with pressed and disabled states. */
export function Tappable({ className = '', onPress, ...pressableProps }: TappableProps): ReactNode {
  const isPressPendingRef = useRef(false);
  const opacityClass = pressableProps.disabled ? 'opacity-40' : 'opacity-100';

  // A busy JavaScript thread delivers both taps of a double tap before React renders the first.
  function handlePress(): void {
    if (isPressPendingRef.current) {
      return;
    }
    isPressPendingRef.current = true;
    setTimeout(() => {
      isPressPendingRef.current = false;
    });
    onPress();
  }

  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-70 ${opacityClass} ${className}`}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
