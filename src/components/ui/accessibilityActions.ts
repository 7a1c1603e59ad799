import type { AccessibilityProps } from 'react-native';

type Action = { label: string; onPress: () => void };

/** Offers gesture and menu actions in VoiceOver's rotor and TalkBack's actions menu. */
export function buildAccessibilityActionProps(actions: Action[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find((action) => action.label === nativeEvent.actionName)?.onPress(),
  };
}
