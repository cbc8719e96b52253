import NetInfo from '@react-native-community/netinfo';
import { emitPhoneEvent } from '../testing/phone';
import { createDeviceNetworkMonitor } from './deviceNetworkMonitor';

it.each([
  [false, false],
  [true, true],
  [null, true],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  const unsubscribe = createDeviceNetworkMonitor().subscribe(listener);

  emitPhoneEvent('network', { isConnected });
  unsubscribe();

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it("turns off NetInfo's requests to a third party", () => {
  createDeviceNetworkMonitor();

  expect(jest.mocked(NetInfo.configure).mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
