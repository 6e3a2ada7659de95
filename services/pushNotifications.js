import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server names this channel in every FCM message.
const ANDROID_CHANNEL_ID = 'classes';

function convertPermission({ status, canAskAgain }) {
  // Android 13 reports 'denied' before the first prompt; only `canAskAgain` tells the two apart.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

function readPushData(notification) {
  const { notificationId = null, classId = null } = notification.request.content.data ?? {};
  return { notificationId, classId };
}

function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Classes',
    description: 'Reminders, waitlist spots and changes to your classes',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushNotifications() {
  let knownToken = null;

  // Android 13 prompts only once a channel exists, and older versions need it without any prompt.
  const channelCreation = Platform.OS === 'android' ? createAndroidChannel() : null;

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await channelCreation;
      const { status } = await Notifications.requestPermissionsAsync();
      return status;
    },

    /** Rejects on Android when the build has no google-services.json. */
    async getDeviceToken() {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      knownToken = data;
      return { platform: type, token: data };
    },

    subscribeToTokenChanges(listener) {
      const subscription = Notifications.addPushTokenListener(({ type, data }) => {
        // Each `getDeviceToken` call fires this event too, so a listener that calls it would loop.
        if (data === knownToken) return;
        knownToken = data;
        listener({ platform: type, token: data });
      });
      return () => subscription.remove();
    },

    /** Also delivers, once, a tap from before the subscription, such as the one that started the app. */
    subscribeToTaps(listener) {
      let deliveredIdentifier = null;

      function deliverTap({ notification }) {
        Notifications.clearLastNotificationResponse();
        // A cold-start tap can be both the last response and an event.
        if (notification.request.identifier === deliveredIdentifier) return;
        deliveredIdentifier = notification.request.identifier;
        listener(readPushData(notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const pendingResponse = Notifications.getLastNotificationResponse();
      if (pendingResponse) deliverTap(pendingResponse);
      return () => subscription.remove();
    },

    /** Removes the delivered notifications from the phone, and a tap that no subscriber has received. */
    async dismissAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(readPushData(notification)),
      );
      return () => subscription.remove();
    },
  };
}
