import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls within one iteration of the event loop share one call of `runBatch`, which returns a
 * result for each key, in order. Under load, concurrent requests then share a query. Nothing is cached.
 */
export function batchCalls<Key, Result>(
  runBatch: (keys: readonly Key[]) => Promise<Result[]>,
): (key: Key) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
