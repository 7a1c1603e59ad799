import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Fills its parent and shrinks its content to the space above the keyboard. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
