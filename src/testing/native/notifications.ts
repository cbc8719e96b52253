import { addPhoneListener, phone } from '../phone';

export function createNotification(data: object) {
  return { request: { content: { data } } };
}

function getPermissions() {
  return {
    granted: phone.notificationPermission === 'granted',
    canAskAgain: phone.notificationPermission !== 'denied',
  };
}

export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };

export const getPermissionsAsync = jest.fn(async () => getPermissions());
export const requestPermissionsAsync = jest.fn(async () => {
  if (phone.notificationPermission === 'undetermined') {
    phone.notificationPermission = phone.allowsNotifications ? 'granted' : 'denied';
  }
  return getPermissions();
});

export const getDevicePushTokenAsync = jest.fn(async () => ({ data: 'device-token' }));
export const unregisterForNotificationsAsync = jest.fn(async () => {});
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const setNotificationChannelAsync = jest.fn(async () => {});
export const setNotificationHandler = jest.fn();

export const getLastNotificationResponse = () =>
  phone.launchPayload && { notification: createNotification(phone.launchPayload) };
export const clearLastNotificationResponse = () => void (phone.launchPayload = null);

export const addPushTokenListener = (listener) => addPhoneListener('pushToken', listener);
export const addNotificationReceivedListener = (listener) => addPhoneListener('pushReceived', listener);
export const addNotificationResponseReceivedListener = (listener) => addPhoneListener('pushOpened', listener);
