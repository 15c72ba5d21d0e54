import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import type { HapticEffect } from './PlatformServices';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  void EFFECT_PLAYERS[effect]();
}
