import { createItemId } from '../itemId';
import type { PackedContents } from '../packedContents';
import type { ItemSummary, ItemType } from '../schemas';

export interface ColorUsage {
  imageUrl: string | null;
  /** How many sets and minifigs hold the part in this color. */
  rowCount: number;
}

export interface ParsedItem extends ItemSummary {
  /** Position in `ParsedItems.all`; stands for the item key in `contents` until it is stored. */
  index: number;
  subthemes: string | null;
  contents: PackedContents | null;
  usageByColorId: Map<number, ColorUsage> | null;
  moldGroupIndex: number | null;
}

type ItemFields = Pick<ParsedItem, 'type' | 'number' | 'name'> & Partial<ParsedItem>;

/** The items of the files being imported. */
export class ParsedItems {
  readonly all: ParsedItem[] = [];
  private readonly itemByNumber: Record<ItemType, Map<string, ParsedItem>> = {
    set: new Map(),
    minifig: new Map(),
    part: new Map(),
  };

  add(fields: ItemFields): void {
    const item: ParsedItem = {
      id: createItemId(fields.type, fields.number),
      index: this.all.length,
      theme: null,
      subthemes: null,
      year: null,
      pieces: null,
      imageUrl: null,
      contents: null,
      usageByColorId: null,
      moldGroupIndex: null,
      ...fields,
    };
    this.all.push(item);
    this.itemByNumber[item.type].set(item.number.toLowerCase(), item);
  }

  find(type: ItemType, number: string): ParsedItem | undefined {
    return this.itemByNumber[type].get(number.toLowerCase());
  }

  /** Rebrickable's `set_num` columns name minifigs too. */
  findSetOrMinifig(number: string): ParsedItem | undefined {
    return this.find('set', number) ?? this.find('minifig', number);
  }
}
