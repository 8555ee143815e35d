import * as Haptics from 'expo-haptics';

export type HapticKind = 'selection' | 'mainAction' | 'success' | 'warning' | 'error';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  mainAction: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: HapticKind): void {
  void HAPTIC_PLAYERS[kind]();
}
