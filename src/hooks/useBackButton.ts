import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackButton(isActive: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android' && isActive && isFocused) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
      return () => listener.remove();
    }
  }, [isActive, isFocused]);
}
