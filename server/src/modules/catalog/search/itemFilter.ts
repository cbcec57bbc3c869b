import { ITEM_TYPES } from '../schemas';
import type { ItemSummary, ItemType } from '../schemas';

export interface YearRange {
  from: number;
  to: number;
}

export interface ItemFilters {
  type?: ItemType | undefined;
  theme?: string | undefined;
  yearRange?: YearRange | undefined;
}

/** Keeps the filtered fields in typed arrays, because one search can test every item. */
export class ItemFilter {
  private readonly themeCodeByName = new Map<string | null, number>();
  private readonly typeCodes: Uint8Array;
  private readonly themeCodes: Uint16Array;
  private readonly years: Uint16Array;

  constructor(items: readonly ItemSummary[]) {
    this.typeCodes = new Uint8Array(items.length);
    this.themeCodes = new Uint16Array(items.length);
    this.years = new Uint16Array(items.length);
    items.forEach(({ type, theme, year }, index) => {
      const themeCode = this.themeCodeByName.get(theme) ?? this.themeCodeByName.size;
      this.themeCodeByName.set(theme, themeCode);
      this.typeCodes[index] = ITEM_TYPES.indexOf(type);
      this.themeCodes[index] = themeCode;
      this.years[index] = year ?? 0;
    });
  }

  createPredicate({ type, theme, yearRange }: ItemFilters): (index: number) => boolean {
    const { typeCodes, themeCodes, years } = this;
    const typeCode = type === undefined ? -1 : ITEM_TYPES.indexOf(type);
    const themeCode = this.themeCodeByName.get(theme ?? null);
    const { from, to } = yearRange ?? { from: 0, to: 0xffff };
    return (index) => {
      const year = years[index] ?? 0;
      return (
        (type === undefined || typeCodes[index] === typeCode) &&
        (theme === undefined || themeCodes[index] === themeCode) &&
        year >= from &&
        year <= to
      );
    };
  }
}
