import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createNotification } from './native/notifications';
import { emitBackButtonEvent, emitPhoneEvent, phone } from './phone';

/** Runs the fake timers for durationMs, with the promises and renders that they cause. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setNetworkConnected(isConnected: boolean) {
  phone.isConnected = isConnected;
  await act(async () => emitPhoneEvent('network', { isConnected }));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => emitPhoneEvent('appState', state));
}

/** Resolves to true when the app consumes the event. */
export function pressAndroidBackButton() {
  return act(async () => emitBackButtonEvent());
}

export async function receivePush(payload: object) {
  await act(async () => emitPhoneEvent('pushReceived', createNotification(payload)));
}

export async function openPush(payload: object) {
  await act(async () => emitPhoneEvent('pushOpened', { notification: createNotification(payload) }));
}
