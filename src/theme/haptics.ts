import * as Haptics from 'expo-haptics';

const HAPTIC_TRIGGERS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function triggerHaptic(kind: keyof typeof HAPTIC_TRIGGERS): void {
  void HAPTIC_TRIGGERS[kind]();
}
