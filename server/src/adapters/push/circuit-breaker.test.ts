import { expect, it, vi } from 'vitest';
import { addCircuitBreaker } from './circuit-breaker.js';

/** Returns a sender whose platform has left `pushTokens` unanswered and now answers again. */
async function createSenderAfterTimeouts(pushTokens) {
  const send = vi.fn().mockRejectedValue(new Error('timeout'));
  const sender = addCircuitBreaker({ send });
  await Promise.allSettled(pushTokens.map((pushToken) => sender.send({ pushToken })));
  send.mockResolvedValue({ status: 'sent' });
  return sender;
}

async function sendTwoInParallel(sender) {
  const results = await Promise.all([sender.send({ pushToken: 'x' }), sender.send({ pushToken: 'y' })]);
  return results.map(({ status }) => status);
}

it('allows one request at a time after three devices got no answer', async () => {
  const sender = await createSenderAfterTimeouts(['a', 'b', 'c']);

  expect(await sendTwoInParallel(sender)).toEqual(['sent', 'retryable']);
});

it('allows parallel requests again after an answer', async () => {
  const sender = await createSenderAfterTimeouts(['a', 'b', 'c']);

  await sender.send({ pushToken: 'a' });

  expect(await sendTwoInParallel(sender)).toEqual(['sent', 'sent']);
});

it('allows parallel requests however often one device fails', async () => {
  const sender = await createSenderAfterTimeouts(['a', 'a', 'a', 'a']);

  expect(await sendTwoInParallel(sender)).toEqual(['sent', 'sent']);
});
