import type { CatalogSort, ItemType } from '@/redux/api/generated/studshelfApi';

export interface YearRange {
  from: number;
  to: number;
}

export interface CatalogFilters {
  type: ItemType | null;
  theme: string | null;
  yearRange: YearRange | null;
  sort: CatalogSort;
}
