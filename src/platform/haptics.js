import * as Haptics from "expo-haptics";

export function createHapticsAdapter() {
  return {
    // Rejects on a device without a vibrator, where there is nothing to report.
    notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {}),
  };
}
