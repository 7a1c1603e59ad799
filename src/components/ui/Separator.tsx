import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
  return (
    <View
      className="bg-hairline"
      style={{ height: StyleSheet.hairlineWidth, marginStart: inset }}
    />
  );
}
