import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { setPushDeliveryEnabled } from '../../modules/push-delivery/setPushDeliveryEnabled';
import { emitPhoneEvent, phone, setPlatform } from '../testing/phone';
import { createDevicePushService } from './devicePushService';

const push = createDevicePushService();

it('returns the native token and the platform once the user allows notifications', async () => {
  phone.notificationPermission = 'undetermined';

  expect(await push.register()).toEqual({ pushToken: 'device-token', platform: Platform.OS });
});

it('requests no token when the user refuses', async () => {
  Object.assign(phone, { notificationPermission: 'undetermined', allowsNotifications: false });

  expect(await push.register()).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it('creates the Android channel before it requests permission', async () => {
  setPlatform('android');
  phone.notificationPermission = 'undetermined';

  await push.register();

  const channelCalls = jest.mocked(Notifications.setNotificationChannelAsync).mock;
  const permissionCalls = jest.mocked(Notifications.requestPermissionsAsync).mock;
  expect(channelCalls.calls[0][0]).toBe('default');
  expect(channelCalls.invocationCallOrder[0]).toBeLessThan(permissionCalls.invocationCallOrder[0]);
});

it.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (permission) => {
  phone.notificationPermission = permission;

  expect(await push.getPermission()).toBe(permission);
});

it('reports the notification that launched the app to the first subscriber only', () => {
  phone.launchPayload = { type: 'reminder' };
  const handler = jest.fn();

  push.onOpen(handler)();
  push.onOpen(handler)();

  expect(handler.mock.calls).toEqual([[{ type: 'reminder' }]]);
});

it('stops reporting token changes after the handler is removed', () => {
  const handler = jest.fn();
  const removeHandler = push.onTokenChange(handler);

  emitPhoneEvent('pushToken', { data: 'second-token' });
  removeHandler();
  emitPhoneEvent('pushToken', { data: 'third-token' });

  expect(handler.mock.calls).toEqual([[{ pushToken: 'second-token', platform: Platform.OS }]]);
});

it('unregisters the device and removes its notifications', async () => {
  await push.unregister();

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('disables delivery on Android when the token cannot be deleted', async () => {
  setPlatform('android');
  jest.mocked(Notifications.unregisterForNotificationsAsync).mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(push.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  expect(setPushDeliveryEnabled).toHaveBeenLastCalledWith(false);
});

it('enables delivery on Android at the next registration', async () => {
  setPlatform('android');
  await push.unregister();

  await push.register();

  expect(setPushDeliveryEnabled).toHaveBeenLastCalledWith(true);
});

it('does not call the Android delivery module on iOS', async () => {
  setPlatform('ios');

  await push.register();
  await push.unregister();

  expect(setPushDeliveryEnabled).not.toHaveBeenCalled();
});
