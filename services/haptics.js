import * as Haptics from 'expo-haptics';

// A phone without a haptic engine must not fail the action that the signal accompanies.
const createSignal = (play) => () => play().catch(() => {});

export const haptics = {
  signalSelection: createSignal(() => Haptics.selectionAsync()),
  signalConfirmation: createSignal(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  signalSuccess: createSignal(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  signalFailure: createSignal(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
