import * as Haptics from "expo-haptics";

// A phone without a motor, or in low-power mode, rejects; the action itself has succeeded.
const ignore = (): void => undefined;

export function lightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function successHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    ignore,
  );
}
