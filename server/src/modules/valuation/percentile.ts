/** Interpolates linearly between ranks, as PERCENTILE.INC does. `fraction` is from 0 to 1. */
export function calculatePercentile(sortedAmounts: readonly number[], fraction: number): number {
  const rank = (sortedAmounts.length - 1) * fraction;
  const lowerAmount = sortedAmounts[Math.floor(rank)];
  const upperAmount = sortedAmounts[Math.ceil(rank)];
  if (lowerAmount === undefined || upperAmount === undefined) {
    throw new RangeError(`sortedAmounts (length ${sortedAmounts.length}) has no rank ${rank}`);
  }
  return lowerAmount + (upperAmount - lowerAmount) * (rank % 1);
}
