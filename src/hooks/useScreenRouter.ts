import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';

type ScreenRouter = {
  openScreen(href: Href): void;
  closeScreen(): void;
};

/** Navigates only while the calling screen has focus, so a double tap navigates once. */
export function useScreenRouter(): ScreenRouter {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      openScreen(href) {
        if (navigation.isFocused()) {
          router.push(href);
        }
      },
      closeScreen() {
        if (navigation.isFocused()) {
          router.back();
        }
      },
    }),
    [navigation]
  );
}
