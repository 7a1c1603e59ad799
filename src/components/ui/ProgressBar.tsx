import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { label: string; value: number; maxValue: number };

export function ProgressBar({ label, value, maxValue }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      className="h-1.5 overflow-hidden rounded-full bg-fill">
      <View className="h-full bg-accent" style={{ width: `${(100 * value) / maxValue}%` }} />
    </View>
  );
}
