import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

/** While `isActive`, every way of leaving the screen waits for `canLeave` to resolve to `true`. */
export function useLeaveGuard(isActive: boolean, canLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();

  usePreventRemove(isActive, async ({ data }) => {
    if (await canLeave()) {
      navigation.dispatch(data.action);
    }
  });
}
