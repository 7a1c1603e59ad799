import type { ViewStyle } from 'react-native';

export const SHADOWS = {
  control: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 4px 10px rgba(0, 0, 0, 0.24)' },
} satisfies Record<string, ViewStyle>;
