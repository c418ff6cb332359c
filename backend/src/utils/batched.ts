import DataLoader from 'dataloader';

const LARGEST_BATCH = 100;

/**
 * Joins the calls made in one turn of the event loop into one, since a round trip to the database
 * costs more than a few more rows. Nothing is remembered between batches.
 */
export function batched<Key, Value>(
  load: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  const loader = new DataLoader(load, {
    cache: false,
    maxBatchSize: LARGEST_BATCH,
    batchScheduleFn: setImmediate,
  });
  return (key) => loader.load(key);
}
