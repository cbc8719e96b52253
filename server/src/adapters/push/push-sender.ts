export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const PUSH_REQUEST_TIMEOUT_MS = 5_000;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export interface PushMessage {
  platform: PushPlatform;
  pushToken: string;
  title: string;
  body: string;
  payload: { type: string; companyId: string };
}

export type PushResult =
  | { status: 'sent' }
  /** The token is no longer valid; APNs also reports since when. */
  | { status: 'unregistered'; reason: string; unregisteredAt?: Date }
  /** The platform refuses this message or token, and would refuse it again. */
  | { status: 'rejected'; reason: string }
  /** A later attempt can succeed: after an outage, a rate limit, or the repair of the server's credentials. */
  | { status: 'retryable'; reason: string; retryAfterMs?: number };

export interface PushSender {
  /** Rejects when the platform gives no answer. */
  send(message: PushMessage): Promise<PushResult>;
}
