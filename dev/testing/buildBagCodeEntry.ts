import { buildItem } from '@/dev/testing/buildItem';
import type { BagCodeEntry } from '@/redux/api/generated/studshelfApi';

export function buildBagCodeEntry(
  code: string,
  name: string,
  overrides: Partial<BagCodeEntry> = {},
): BagCodeEntry {
  return {
    code,
    item: buildItem({ type: 'minifig', number: `fig-${code}`, name }),
    boxedSet: buildItem({ number: `71045-${code.at(-1)}`, name }),
    series: { number: '71045', name: 'Series 25' },
    isConfirmed: true,
    valueRanges: [],
    ...overrides,
  };
}
