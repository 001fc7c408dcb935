import * as Haptics from 'expo-haptics';

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notifyError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  notifySelection: () => Haptics.selectionAsync(),
};
