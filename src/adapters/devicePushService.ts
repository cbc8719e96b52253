import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { setPushDeliveryEnabled } from '../../modules/push-delivery/setPushDeliveryEnabled';
import { i18n } from '../locales/i18n';
import type { PushPermission, PushRegistration, PushService } from '../services/pushService';

/** The server names this channel in every FCM message. */
const ANDROID_CHANNEL_ID = 'default';

function createRegistration({ data }: Notifications.DevicePushToken): PushRegistration {
  return { pushToken: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

async function getPermission(): Promise<PushPermission> {
  // Android 13 reports the status "denied" before the first prompt, so canAskAgain decides.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function registerDevice(): Promise<PushRegistration | null> {
  if (Platform.OS === 'android') {
    await setPushDeliveryEnabled(true);
    // Android 13 shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('app:push.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
  const isGranted = (await getPermission()) === 'granted' || (await Notifications.requestPermissionsAsync()).granted;
  return isGranted ? createRegistration(await Notifications.getDevicePushTokenAsync()) : null;
}

async function unregisterDevice(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Promise.all([
    // Deleting an FCM token needs a network, so after an offline sign-out the token stays valid.
    Platform.OS === 'android' && setPushDeliveryEnabled(false),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

export function createDevicePushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    register: registerDevice,
    unregister: unregisterDevice,
    openSystemSettings: openSettings,
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) => handler(createRegistration(token)));
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        handler(request.content.data),
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive this response again.
        Notifications.clearLastNotificationResponse();
        handler(notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
