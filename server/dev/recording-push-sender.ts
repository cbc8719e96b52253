import type { PushMessage, PushSender } from '../src/adapters/push/push-sender.js';

export type RecordedPush = Omit<PushMessage, 'platform'>;

interface RecordingPushSender extends PushSender {
  /** Oldest first. */
  pushes: RecordedPush[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const pushes: RecordedPush[] = [];
  return {
    pushes,
    async send({ pushToken, payload, title, body }) {
      pushes.push({ pushToken, payload, title, body });
      return { status: 'sent' };
    },
  };
}
