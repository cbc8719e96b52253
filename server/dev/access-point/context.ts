import type { FastifyRequest } from 'fastify';
import type { Clock } from '../../src/infrastructure/time.js';
import type { Fault } from './faults.js';
import { MockError } from './protocol.js';
import type { AcknowledgedDocument, MockState } from './state.js';

/** Resolves to the status code of the response. */
export type PostWebhook = (url: string, headers: Record<string, string>, body: string) => Promise<number>;

export interface MockContext {
  state: MockState;
  clock: Clock;
  faults: Fault[];
  /** The expiry time in milliseconds of each issued access token. */
  tokenExpiries: Map<string, number>;
  settings: { activationDelayMs: number };
  postWebhook: PostWebhook;
  onAcknowledge?: (document: AcknowledgedDocument) => unknown;
}

/** Checks the access token and the client's access, and returns the participant that the request acts for. */
export function authorizeParticipant(
  { state, clock, tokenExpiries }: MockContext,
  { headers }: FastifyRequest,
): string {
  const expiresAtMs = tokenExpiries.get(/^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '') ?? 0;
  if (expiresAtMs <= clock.now().getTime()) throw new MockError(401, 'access token is invalid or expired');

  const peppolId = headers['x-peppol-participant-id'];
  if (typeof peppolId !== 'string') throw new MockError(400, 'X-Peppol-Participant-Id is required');
  if (!state.accessibleIds.includes(peppolId))
    throw new MockError(403, `client has no access to participant ${peppolId}`);
  return peppolId;
}
