import { appendToGroup } from '../appendToGroup';
import { forEachInSlices } from '../forEachInSlices';

const BUCKET_PREFIX_LENGTH = 3;

/** Returns the indexes of `texts` in code unit order. Sorting by bucket keeps each step short. */
export async function sortIndexesByText(texts: readonly string[]): Promise<Uint32Array> {
  const buckets = new Map<string, number[]>();
  await forEachInSlices(texts, (text, index) => {
    appendToGroup(buckets, text.slice(0, BUCKET_PREFIX_LENGTH), index);
  });

  const sortedIndexes = new Uint32Array(texts.length);
  let offset = 0;
  await forEachInSlices([...buckets.keys()].sort(), (prefix) => {
    const bucket = buckets.get(prefix) ?? [];
    bucket.sort((left, right) => compareTexts(texts[left] ?? '', texts[right] ?? ''));
    sortedIndexes.set(bucket, offset);
    offset += bucket.length;
  });
  return sortedIndexes;
}

/** Returns the indexes of `values` by ascending integer key; equal keys keep their order. */
export async function sortIndexesByKey<Value>(
  values: readonly Value[],
  getIntegerKey: (value: Value) => number,
): Promise<Uint32Array> {
  const buckets = new Map<number, number[]>();
  await forEachInSlices(values, (value, index) => {
    appendToGroup(buckets, getIntegerKey(value), index);
  });

  const sortedIndexes = new Uint32Array(values.length);
  let offset = 0;
  for (const [, bucket] of [...buckets].sort(([left], [right]) => left - right)) {
    sortedIndexes.set(bucket, offset);
    offset += bucket.length;
  }
  return sortedIndexes;
}

function compareTexts(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}
