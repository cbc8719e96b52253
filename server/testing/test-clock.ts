import type { Clock } from '../src/infrastructure/time.js';

const START_TIME = '2027-01-15T10:00:00.000Z';

export interface TestClock extends Clock {
  set(isoTime: string): void;
  advance(durationMs: number): void;
  reset(): void;
}

/** Returns a fixed time until a test advances it. */
export function createTestClock(): TestClock {
  let timeMs = Date.parse(START_TIME);
  return {
    now: () => new Date(timeMs),
    set: (isoTime) => void (timeMs = Date.parse(isoTime)),
    advance: (durationMs) => void (timeMs += durationMs),
    reset: () => void (timeMs = Date.parse(START_TIME)),
  };
}
