import type { GradeRange, ItemSummary, Valuation } from '@/redux/api/generated/studshelfApi';

type Bounds = [low: number, high: number];

/** Without `bounds`, the range of 3 sales. */
export function buildGradeRange(grade: GradeRange['grade'], bounds?: Bounds): GradeRange {
  const [low, high] = bounds ?? [];
  return {
    grade,
    low: low?.toFixed(2) ?? null,
    high: high?.toFixed(2) ?? null,
    unitLow: low?.toFixed(4) ?? null,
    unitHigh: high?.toFixed(4) ?? null,
    sampleSize: bounds ? 23 : 3,
    windowDays: bounds ? 90 : 365,
    sources: ['auction'],
  };
}

export function buildValuation(
  values: { item: ItemSummary; used?: Bounds; sealed?: Bounds }[] = [],
  overrides: Partial<Valuation> = {},
): Valuation {
  return {
    currency: 'USD',
    computedAt: new Date().toISOString(),
    items: values.map(({ item, used, sealed }) => ({
      itemId: item.id,
      valueRanges: [buildGradeRange('used', used), buildGradeRange('new_sealed', sealed)],
    })),
    convertedPrices: [],
    ...overrides,
  };
}
