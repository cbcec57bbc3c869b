import { appendToGroup } from './appendToGroup';
import { ContentsIndex } from './contentsIndex';
import type { Appearance, Container, ContentRow, PartVisitor } from './contentsIndex';
import { computeFacets } from './facets';
import { forEachInSlices } from './forEachInSlices';
import type { CatalogFacets } from './routeSchemas';
import type { BagCode, Color, ColorVariant, ItemSummary, ItemType } from './schemas';
import type { SearchDocument } from './search/searchDocument';
import { SearchIndex } from './search/searchIndex';
import type { SearchRequest, SearchResult } from './search/searchIndex';
import { getBaseSetNumber } from './setNumber';

export interface CatalogEntry extends Container {
  /** The entry's index in `CatalogData.entries`. */
  key: number;
  subthemes: string | null;
  /** Shared by all mold variants of a part; otherwise equal to `key`. */
  moldGroupKey: number;
  colorVariants: ColorVariant[] | null;
}

export interface CatalogData {
  /** Changes with each import; null before the first. */
  version: string | null;
  entries: CatalogEntry[];
  colors: Color[];
  bagCodes: BagCode[];
}

interface EntryLookups {
  entryById: Map<string, CatalogEntry>;
  itemByNumber: Record<ItemType, Map<string, ItemSummary>>;
  setsByBaseNumber: Map<string, ItemSummary[]>;
}

/** One import of the catalog, in memory. The returned objects are shared and must not be changed. */
export class CatalogSnapshot {
  readonly version: string | null;
  readonly colors: readonly Color[];
  readonly bagCodes: readonly BagCode[];
  /** The sets of the latest import, in relevance order. */
  readonly listedSets: readonly ItemSummary[];
  readonly facets: CatalogFacets;
  readonly itemCount: number;
  private readonly moldGroupKeys: Uint32Array;
  private readonly entries: readonly CatalogEntry[];
  private readonly colorById: Map<number, Color>;
  private readonly bagCodeByCode: Map<string, BagCode>;

  private constructor(
    data: CatalogData,
    private readonly lookups: EntryLookups,
    private readonly contentsIndex: ContentsIndex,
    private readonly searchIndex: SearchIndex,
  ) {
    this.version = data.version;
    this.colors = data.colors;
    this.bagCodes = data.bagCodes;
    this.listedSets = searchIndex.items.filter(({ type }) => type === 'set');
    this.facets = computeFacets(searchIndex.items);
    this.itemCount = data.entries.length;
    this.moldGroupKeys = new Uint32Array(data.entries.map((entry) => entry.moldGroupKey));
    this.entries = data.entries;
    this.colorById = new Map(data.colors.map((color) => [color.id, color]));
    this.bagCodeByCode = new Map(data.bagCodes.map((bagCode) => [bagCode.code, bagCode]));
  }

  static async build(data: CatalogData): Promise<CatalogSnapshot> {
    const lookups = await buildLookups(data.entries);
    const contentsIndex = await ContentsIndex.build(data.entries);
    const documents: SearchDocument[] = [];
    await forEachInSlices(data.entries, ({ key, item, isListed, subthemes }) => {
      if (isListed) {
        documents.push({ item, subthemes, appearanceCount: contentsIndex.countAppearances(key) });
      }
    });
    return new CatalogSnapshot(data, lookups, contentsIndex, await SearchIndex.build(documents));
  }

  /** Also finds an item that the latest import no longer lists. */
  findItem(itemId: string): ItemSummary | undefined {
    return this.lookups.entryById.get(itemId)?.item;
  }

  /** Ignores the case of `number`. */
  findItemByNumber(type: ItemType, number: string): ItemSummary | undefined {
    return this.lookups.itemByNumber[type].get(number.toLowerCase());
  }

  /** Returns the listed sets whose number is `baseNumber` with any variant suffix. */
  findSetVariants(baseNumber: string): ItemSummary[] {
    return [...(this.lookups.setsByBaseNumber.get(baseNumber.toLowerCase()) ?? [])];
  }

  findColor(colorId: number): Color | undefined {
    return this.colorById.get(colorId);
  }

  findBagCode(code: string): BagCode | undefined {
    return this.bagCodeByCode.get(code);
  }

  search(request: SearchRequest): SearchResult {
    return this.searchIndex.search(request);
  }

  /** Returns the direct contents: a set's minifigs are rows, and their parts are not. */
  getContents(itemId: string): ContentRow[] {
    const entry = this.lookups.entryById.get(itemId);
    return entry ? this.contentsIndex.getContents(entry.key) : [];
  }

  /** Returns sets, newest first, and then minifigs. */
  listAppearances(
    itemId: string,
    offset: number,
    limit: number,
  ): { items: Appearance[]; totalCount: number } {
    const entry = this.lookups.entryById.get(itemId);
    return {
      items: entry ? this.contentsIndex.listAppearances(entry.key, offset, limit) : [],
      totalCount: entry ? this.contentsIndex.countAppearances(entry.key) : 0,
    };
  }

  /** Returns the colors that a part is known in, most common first. */
  getColorVariants(partId: string): readonly ColorVariant[] {
    return this.lookups.entryById.get(partId)?.colorVariants ?? [];
  }

  /** Returns a number below `itemCount` that all mold variants of a part share. */
  getMoldGroupKey(partId: string): number {
    const entry = this.lookups.entryById.get(partId);
    if (!entry) {
      throw new Error(`partId ${partId} is not in the catalog`);
    }
    return entry.moldGroupKey;
  }

  /**
   * Visits the parts of a set or minifig, through its minifigs and its sets. Spares are left out: a
   * set does not need them, and a copy counts as complete without them.
   */
  forEachContainedPart(itemId: string, visitPart: PartVisitor<ItemSummary>): void {
    this.forEachPartKey(itemId, (partKey, colorId, quantity) => {
      const part = this.entries[partKey]?.item;
      if (part) {
        visitPart(part, colorId, quantity);
      }
    });
  }

  /** Like forEachContainedPart, with each part's mold group key, which is faster to look up. */
  forEachContainedMoldGroup(itemId: string, visitMoldGroup: PartVisitor<number>): void {
    this.forEachPartKey(itemId, (partKey, colorId, quantity) =>
      visitMoldGroup(this.moldGroupKeys[partKey] ?? partKey, colorId, quantity),
    );
  }

  private forEachPartKey(itemId: string, visitPart: PartVisitor<number>): void {
    const entry = this.lookups.entryById.get(itemId);
    if (entry) {
      this.contentsIndex.forEachPartKey(entry.key, visitPart);
    }
  }
}

async function buildLookups(entries: readonly CatalogEntry[]): Promise<EntryLookups> {
  const lookups: EntryLookups = {
    entryById: new Map(),
    itemByNumber: { set: new Map(), minifig: new Map(), part: new Map() },
    setsByBaseNumber: new Map(),
  };
  await forEachInSlices(entries, (entry) => {
    const { item } = entry;
    const lowercaseNumber = item.number.toLowerCase();
    lookups.entryById.set(item.id, entry);
    lookups.itemByNumber[item.type].set(lowercaseNumber, item);
    if (item.type === 'set' && entry.isListed) {
      appendToGroup(lookups.setsByBaseNumber, getBaseSetNumber(lowercaseNumber), item);
    }
  });
  return lookups;
}
