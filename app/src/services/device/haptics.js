// What a press feels like, so that the driver need not look. A device may refuse to vibrate.

import * as Haptics from 'expo-haptics';

const ignore = () => {};

export const feelTap = () => Haptics.selectionAsync().catch(ignore);

export const feelSaved = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);

export const feelFailure = () =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore);
