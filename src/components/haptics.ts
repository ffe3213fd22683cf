import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A light tick, for a detent, a snap or a changed selection. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Error } = NotificationFeedbackType;
  void notificationAsync(isSuccess ? Success : Error);
}
