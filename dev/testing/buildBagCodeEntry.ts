import { buildItemSummary } from '@/dev/testing/buildCatalogItem';
import type { BagCodeEntry } from '@/redux/api/generated/studshelfApi';

export function buildBagCodeEntry(
  code: string,
  name: string,
  overrides: Partial<BagCodeEntry> = {},
): BagCodeEntry {
  return {
    code,
    item: buildItemSummary({ type: 'minifig', number: `fig-${code}`, name }),
    boxedSet: buildItemSummary({ number: `71045-${code.at(-1)}`, name }),
    series: { number: '71045', name: 'Series 25' },
    isConfirmed: true,
    valueRanges: [],
    ...overrides,
  };
}
