import { useIsFocused } from 'expo-router';
import type { ReactNode, RefObject } from 'react';
import { Modal, View, type TextInput } from 'react-native';

import { PaletteProvider, usePalette } from '@/src/theme/PaletteProvider';

import { KeyboardAvoider } from './KeyboardAvoider';

/** Android ignores a request for the keyboard until the dialog's window has focus. */
const FOCUS_DELAY_MS = 100;

type Props = {
  initialFocusRef: RefObject<TextInput | null>;
  children: ReactNode;
  onClose: () => void;
};

/** A card over the screen that stays above the keyboard. Android's back button closes it. */
export function Dialog({ initialFocusRef, children, onClose }: Props): ReactNode {
  const palette = usePalette();
  // A native modal would otherwise cover a tape that arrives while the dialog is open.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onShow={() => setTimeout(() => initialFocusRef.current?.focus(), FOCUS_DELAY_MS)}
      onRequestClose={onClose}>
      <PaletteProvider palette={palette}>
        <View className="absolute inset-0 bg-scrim" />
        <KeyboardAvoider>
          <View className="flex-1 items-center justify-center p-5">
            <View className="w-full max-w-[340px] shrink gap-3 rounded-[20px] bg-cell p-5">
              {children}
            </View>
          </View>
        </KeyboardAvoider>
      </PaletteProvider>
    </Modal>
  );
}
