import { memoize } from 'es-toolkit';

import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

export const SORT_OPTIONS = [
  { value: 'recent', label: 'Most recent' },
  { value: 'value', label: 'Highest value' },
  { value: 'name', label: 'Name' },
  { value: 'number', label: 'Number' },
  { value: 'year', label: 'Newest release' },
] as const;

export type SortOrder = (typeof SORT_OPTIONS)[number]['value'];

export interface SortFields {
  item: ItemSummary;
  /** An ISO 8601 date or instant. */
  date: string;
  amount: number | null;
}

// Each change of the filter sorts again, and these keys cost more than the comparisons.
const getNameKey = memoize((name: string) => name.normalize('NFD').toLowerCase());
const getNumberKey = memoize((number: string) =>
  number.replace(/\d+/g, (digits) => digits.padStart(10, '0')),
);

// Sorting by a key avoids Intl.Collator, which crosses into native code for each comparison on Hermes.
const SORT_KEY_GETTERS: Record<SortOrder, (fields: SortFields) => number | string> = {
  recent: ({ date }) => -Date.parse(date),
  value: ({ amount }) => -(amount ?? -1),
  name: ({ item }) => getNameKey(item.name),
  number: ({ item }) => getNumberKey(item.number),
  year: ({ item }) => -(item.year ?? 0),
};

export function compareKeys(first: number | string, second: number | string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Entries without a value or a year come last. Ties keep one order, by item number. */
export function sortEntries<Entry extends SortFields>(
  entries: readonly Entry[],
  sortOrder: SortOrder,
): Entry[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return entries
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) {
        return compareKeys(first.entry.item.number, second.entry.item.number);
      }
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ entry }) => entry);
}
