import type { PushSender } from './push-sender.js';

/** Counted in distinct tokens, so that one failing device never opens the circuit. */
const OUTAGE_TOKEN_COUNT = 3;

/**
 * While a platform does not answer, allows one request at a time and defers the rest. Otherwise every job slot would
 * wait for a timeout, which would stall ingestion and the other platform. Any answer closes the circuit.
 */
export function addCircuitBreaker(sender: PushSender): PushSender {
  const unansweredTokens = new Set<string>();
  let openRequestCount = 0;
  return {
    async send(message) {
      if (unansweredTokens.size >= OUTAGE_TOKEN_COUNT && openRequestCount > 0) {
        return { status: 'retryable', reason: 'circuit_open' };
      }
      openRequestCount++;
      try {
        const result = await sender.send(message);
        unansweredTokens.clear();
        return result;
      } catch (error) {
        unansweredTokens.add(message.pushToken);
        throw error;
      } finally {
        openRequestCount--;
      }
    },
  };
}
