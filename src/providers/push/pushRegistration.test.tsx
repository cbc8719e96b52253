import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { fakeApi } from '../../testing/fakeApi';
import { emitPhoneEvent, phone } from '../../testing/phone';
import { advanceTime, setAppState } from '../../testing/phoneEvents';
import { renderSignedInApp, restartApp } from '../../testing/renderApp';

const PROMPT_TITLE = 'Know when an invoice arrives';

const getRegisteredDevices = () => fakeApi.getRequests('PUT /devices').map(({ body }) => body);

it('does not ask for permission while the user has no company', async () => {
  phone.notificationPermission = 'undetermined';

  await renderSignedInApp({ companies: [] });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('gives the reason before the system prompt, and then registers the device', async () => {
  phone.notificationPermission = 'undetermined';
  await renderSignedInApp();
  await screen.findByText(PROMPT_TITLE);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(1);
  await advanceTime(1);

  expect(getRegisteredDevices()).toEqual([{ pushToken: 'device-token', platform: Platform.OS }]);
});

it('does not ask again after "Not now"', async () => {
  phone.notificationPermission = 'undetermined';
  await renderSignedInApp();

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
  await restartApp();

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

it('registers the device after the user allows notifications in the system settings', async () => {
  phone.notificationPermission = 'denied';
  await renderSignedInApp();
  await setAppState('background');
  phone.notificationPermission = 'granted';

  await setAppState('active');
  await advanceTime(1);
  await advanceTime(1);

  expect(getRegisteredDevices()).toHaveLength(1);
});

it('registers a changed token', async () => {
  await renderSignedInApp();

  await act(async () => emitPhoneEvent('pushToken', { data: 'second-token' }));
  await advanceTime(1);

  expect(getRegisteredDevices().map(({ pushToken }) => pushToken)).toEqual(['device-token', 'second-token']);
});
