import { expect, it } from 'vitest';
import { startTestServer } from '../../../testing/test-server.js';
import { rateLimitCounters } from '../tables.js';
import { countHits, deleteExpiredRateLimitCounters } from './rate-limit-counters.js';

const { db, clock } = await startTestServer();

it('numbers the hits of each key in a batch in order', async () => {
  await countHits(db, clock, ['b'], 60_000);

  const hits = await countHits(db, clock, ['b', 'a', 'b', 'b', 'a'], 60_000);

  expect(hits.map(({ hitCount }) => hitCount)).toEqual([2, 1, 3, 4, 2]);
});

it('counts concurrent batches whose keys are in opposite orders', async () => {
  const keys = Array.from({ length: 100 }, (_, index) => String(index));

  await Promise.all(
    Array.from({ length: 20 }, (_, index) => countHits(db, clock, index % 2 ? keys : keys.toReversed(), 60_000)),
  );

  expect(await countHits(db, clock, ['0'], 60_000)).toMatchObject([{ hitCount: 21 }]);
});

it('deletes expired counters without waiting for one that is being counted', async () => {
  await countHits(db, clock, ['idle', 'counted'], 60_000);
  clock.advance(60_001);

  await db.transaction(async (tx) => {
    await countHits(tx, clock, ['counted'], 60_000);
    await deleteExpiredRateLimitCounters(db, clock);
  });

  expect(await db.$count(rateLimitCounters)).toBe(1);
});
