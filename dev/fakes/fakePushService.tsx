import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { PushHandler, PushService } from '../../src/services/pushService';
import { Button } from '../../src/shared/ui/Button';
import { showDevDialog } from './devDialog';
import { DevMenu } from './DevMenu';
import { MOCK_SERVER_URL, useDevSettings } from './devSettings';

const POLL_INTERVAL_MS = 1_000;

interface RecordedPush {
  pushToken: string;
  payload: unknown;
  title: string;
  body: string;
}

export const useVisiblePush = create<RecordedPush | null>(() => null);

const receiveHandlers = new Set<PushHandler>();
const openHandlers = new Set<PushHandler>();

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

export function dismissPush(): void {
  useVisiblePush.setState(null, true);
}

export function openPush({ payload }: RecordedPush): void {
  dismissPush();
  openHandlers.forEach((handler) => handler(payload));
}

async function deliverNewPushes(): Promise<void> {
  const { pushToken, deliveredPushCount, isOffline, pushPermission } = useDevSettings.getState();
  if (!pushToken || isOffline || pushPermission !== 'granted') return;

  const response = await fetch(`${MOCK_SERVER_URL}/pushes?pushToken=${pushToken}`);
  const pushes = ((await response.json()) as RecordedPush[]).filter((push) => push.pushToken === pushToken);
  if (useDevSettings.getState().pushToken !== pushToken) return;

  useDevSettings.setState({ deliveredPushCount: pushes.length });
  for (const push of pushes.slice(deliveredPushCount)) {
    useVisiblePush.setState(push, true);
    receiveHandlers.forEach((handler) => handler(push.payload));
  }
}

async function pollPushes(): Promise<void> {
  // While the mock server is down, the next poll tries again.
  await deliverNewPushes().catch(() => undefined);
  setTimeout(pollPushes, POLL_INTERVAL_MS);
}

async function requestPermission(): Promise<void> {
  const isAllowed = await showDevDialog<true>('Allow notifications?', (submit) => (
    <Button label="Allow" onPress={() => submit(true)} />
  ));
  useDevSettings.setState({ pushPermission: isAllowed ? 'granted' : 'denied' });
}

/** Delivers the pushes that the mock APNs server has recorded for this device. */
export function createFakePushService(): PushService {
  void pollPushes();
  return {
    getPermission: async () => useDevSettings.getState().pushPermission,
    async register() {
      if (useDevSettings.getState().pushPermission === 'undetermined') await requestPermission();
      const settings = useDevSettings.getState();
      if (settings.pushPermission !== 'granted') return null;
      const pushToken = settings.pushToken ?? (uuid.v4() + uuid.v4()).replaceAll('-', '');
      useDevSettings.setState({ pushToken });
      return { pushToken, platform: 'ios' };
    },
    async unregister() {
      useDevSettings.setState({ pushToken: null, deliveredPushCount: 0 });
      dismissPush();
    },
    async openSystemSettings() {
      await showDevDialog('Phone settings', () => <DevMenu />);
    },
    // The fake token changes only through unregister.
    onTokenChange: () => () => undefined,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen: (handler) => addHandler(openHandlers, handler),
  };
}
