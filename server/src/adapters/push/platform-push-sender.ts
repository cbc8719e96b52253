import type { Config } from '../../infrastructure/config/config.js';
import type { Clock } from '../../infrastructure/time.js';
import { createApnsSender } from './apns-sender.js';
import { addCircuitBreaker } from './circuit-breaker.js';
import { createFcmSender } from './fcm-sender.js';
import type { PushSender } from './push-sender.js';

export function createPlatformPushSender(config: Config, clock: Clock): PushSender {
  const sendersByPlatform = {
    ios: addCircuitBreaker(createApnsSender(config, clock)),
    android: addCircuitBreaker(createFcmSender(config, clock)),
  };
  return { send: (message) => sendersByPlatform[message.platform].send(message) };
}
