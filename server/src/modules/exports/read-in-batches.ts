const BATCH_SIZE = 200;

/** Yields every row of a keyset-paged query. No connection is held while a slow client downloads. */
export async function* readInBatches<Row>(
  selectBatch: (lastRow: Row | undefined, batchSize: number) => PromiseLike<Row[]>,
): AsyncGenerator<Row> {
  let rows: Row[] = [];
  do {
    rows = await selectBatch(rows.at(-1), BATCH_SIZE);
    yield* rows;
  } while (rows.length === BATCH_SIZE);
}
