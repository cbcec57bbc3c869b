const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_BYTES = 1_000_000;

const textEncoder = new TextEncoder();

/** Yields batches within the server's limits. A record above `MAX_BATCH_BYTES` goes alone. */
export function* splitIntoBatches<R>(records: R[], toInput: (record: R) => object): Generator<R[]> {
  let batch: R[] = [];
  let batchBytes = 0;
  for (const record of records) {
    const recordBytes = textEncoder.encode(JSON.stringify(toInput(record))).length;
    const isFull =
      batch.length === MAX_BATCH_RECORD_COUNT || batchBytes + recordBytes > MAX_BATCH_BYTES;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    batch.push(record);
    batchBytes += recordBytes;
  }
  if (batch.length > 0) {
    yield batch;
  }
}
