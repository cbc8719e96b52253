import AsyncStorage from '@react-native-async-storage/async-storage';
import { PendingActionQueue } from './pendingActionQueue';
import { createPendingActionStore } from './pendingActionStore';

const createInvoice = (id) => ({ id, paymentGroupId: id, paymentStatus: 'unpaid' });

async function startQueue({ userId = 'user-1', sendAction = jest.fn().mockResolvedValue('done') } = {}) {
  const queue = new PendingActionQueue(createPendingActionStore(userId), sendAction);
  await queue.start();
  const getSentChanges = () => sendAction.mock.calls.map(([action]) => `${action.invoice.id} ${action.newStatus}`);
  return { queue, getSentChanges };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => jest.clearAllTimers());

describe('PendingActionQueue', () => {
  it('sends an action after 5 s and not before', async () => {
    const { queue, getSentChanges } = await startQueue();
    queue.setPaymentStatus(createInvoice('a'), 'paid');

    await jest.advanceTimersByTimeAsync(4_999);
    expect(getSentChanges()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect(getSentChanges()).toEqual(['a paid']);
  });

  it('sends the other actions in order when one of several is undone', async () => {
    const { queue, getSentChanges } = await startQueue();
    for (const id of ['a', 'b', 'c']) queue.setPaymentStatus(createInvoice(id), 'paid');

    queue.setPaymentStatus(createInvoice('b'), 'unpaid');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getSentChanges()).toEqual(['a paid', 'c paid']);
  });

  it('sends a reversal that comes after the undo window', async () => {
    const { queue, getSentChanges } = await startQueue();
    queue.setPaymentStatus(createInvoice('a'), 'paid');
    queue.flush();

    queue.setPaymentStatus(createInvoice('a'), 'unpaid');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getSentChanges()).toEqual(['a paid', 'a unpaid']);
  });

  it('sends a repeated change once', async () => {
    const { queue, getSentChanges } = await startQueue();

    queue.setPaymentStatus(createInvoice('a'), 'paid');
    queue.setPaymentStatus(createInvoice('a'), 'paid');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getSentChanges()).toEqual(['a paid']);
  });

  it('has one request in flight at a time', async () => {
    const { queue, getSentChanges } = await startQueue({ sendAction: jest.fn(() => new Promise(() => {})) });
    for (const id of ['a', 'b']) queue.setPaymentStatus(createInvoice(id), 'paid');

    queue.flush();
    queue.flush();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getSentChanges()).toEqual(['a paid']);
  });

  it('retries the head action after 2 s and 4 s before it sends the next', async () => {
    const sendAction = jest
      .fn()
      .mockResolvedValueOnce('retry')
      .mockResolvedValueOnce('retry')
      .mockResolvedValue('done');
    const { queue, getSentChanges } = await startQueue({ sendAction });
    for (const id of ['a', 'b']) queue.setPaymentStatus(createInvoice(id), 'paid');
    queue.flush();

    await jest.advanceTimersByTimeAsync(5_999);
    expect(getSentChanges()).toEqual(['a paid', 'a paid']);

    await jest.advanceTimersByTimeAsync(1);
    expect(getSentChanges()).toEqual(['a paid', 'a paid', 'a paid', 'b paid']);
  });

  it('sends an action at the next start when the app closed during the undo window', async () => {
    const firstLaunch = await startQueue();
    firstLaunch.queue.setPaymentStatus(createInvoice('a'), 'paid');
    firstLaunch.queue.stop();

    const secondLaunch = await startQueue();

    expect(secondLaunch.getSentChanges()).toEqual(['a paid']);
  });

  it("does not send another user's actions", async () => {
    const firstUser = await startQueue({ userId: 'user-1' });
    firstUser.queue.setPaymentStatus(createInvoice('a'), 'paid');
    firstUser.queue.stop();

    const secondUser = await startQueue({ userId: 'user-2' });
    await jest.advanceTimersByTimeAsync(60_000);

    expect([...firstUser.getSentChanges(), ...secondUser.getSentChanges()]).toEqual([]);
  });

  it('erases discarded actions from storage', async () => {
    const { queue } = await startQueue();
    queue.setPaymentStatus(createInvoice('a'), 'paid');

    queue.discardAll();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
