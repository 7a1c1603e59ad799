import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/constants/palette';

import { usePreferences } from './useStores';

export function useAppColorScheme(): ColorScheme {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
