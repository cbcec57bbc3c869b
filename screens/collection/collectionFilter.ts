import type { Grade, ItemType } from '@/redux/api/generated/studshelfApi';
import type { Copy, WishlistEntry } from '@/types/records';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';
import { getCopyGrade } from '@/utils/valuation';

/** A grade, a wear grade, or the used copies whose wear is not recorded. */
export type ConditionFilter = Grade | number | 'unrecorded';

/** A null field matches everything. */
export interface CollectionFilter {
  query: string;
  type: ItemType | null;
  theme: string | null;
  condition: ConditionFilter | null;
  /** '' matches the copies that have no location. */
  location: string | null;
}

export const EMPTY_FILTER: CollectionFilter = {
  query: '',
  type: null,
  theme: null,
  condition: null,
  location: null,
};

// Records are immutable, so a key is computed once and not again for each keystroke.
const searchKeys = new WeakMap<Copy | WishlistEntry, string>();

export function getSearchKey(record: Copy | WishlistEntry): string {
  let searchKey = searchKeys.get(record);
  if (searchKey === undefined) {
    const { name, number, theme } = record.item;
    searchKey = toSearchKey(
      name,
      number,
      theme,
      record.notes,
      'location' in record ? record.location : null,
    );
    searchKeys.set(record, searchKey);
  }
  return searchKey;
}

function matchesCondition(copy: Copy, condition: ConditionFilter): boolean {
  if (condition === 'unrecorded') {
    return !copy.sealed && copy.wearGrade === null;
  }
  return condition === getCopyGrade(copy) || condition === copy.wearGrade;
}

/** Applies the parts of the filter that do not depend on a copy. */
export function filterByItem<Entry extends Copy | WishlistEntry>(
  records: readonly Entry[],
  { query, type, theme }: CollectionFilter,
): Entry[] {
  const matchesQuery = createTextMatcher(query);
  return records.filter(
    (record) =>
      (type === null || record.item.type === type) &&
      (theme === null || record.item.theme === theme) &&
      (query === '' || matchesQuery(getSearchKey(record))),
  );
}

export function filterCopies(copies: readonly Copy[], filter: CollectionFilter): Copy[] {
  const { condition, location } = filter;
  const itemMatches = filterByItem(copies, filter);
  if (condition === null && location === null) {
    return itemMatches;
  }
  return itemMatches.filter(
    (copy) =>
      (condition === null || matchesCondition(copy, condition)) &&
      (location === null || (copy.location ?? '') === location),
  );
}
