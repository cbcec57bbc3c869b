import { forEachInSlices } from './forEachInSlices';
import { CONTENT_ROW_LENGTH, NO_COLOR_ID } from './packedContents';
import type { ItemSummary } from './schemas';
import { sortIndexesByKey } from './search/sorting';

export interface ContentRow {
  item: ItemSummary;
  /** Null for a minifig or a set. */
  colorId: number | null;
  quantity: number;
  isSpare: boolean;
}

export interface Container {
  item: ItemSummary;
  isListed: boolean;
  contents: Int32Array | null;
}

export interface Appearance {
  item: ItemSummary;
  /** Across all colors, spares included. */
  quantity: number;
}

export type PartVisitor<Part> = (part: Part, colorId: number, quantity: number) => void;

/** Real sets nest three deep. The limit ends the recursion if a catalog has a set inside itself. */
const MAX_NESTING_DEPTH = 6;

/** Sorts minifigs after the sets of any year. */
const MINIFIG_SORT_OFFSET = 10_000;

/** What each item contains and what contains it, by item key. */
export class ContentsIndex {
  private constructor(
    private readonly containers: readonly Container[],
    private readonly appearanceOffsets: Uint32Array,
    private readonly containerKeys: Uint32Array,
  ) {}

  static async build(containers: readonly Container[]): Promise<ContentsIndex> {
    const newestFirstKeys = await sortIndexesByKey(
      containers,
      ({ item }) => (item.type === 'set' ? 0 : MINIFIG_SORT_OFFSET) - (item.year ?? 0),
    );

    const offsets = new Uint32Array(containers.length + 1);
    await forEachAppearance(containers, newestFirstKeys, (itemKey) => {
      offsets[itemKey + 1] = (offsets[itemKey + 1] ?? 0) + 1;
    });
    for (let itemKey = 1; itemKey < offsets.length; itemKey += 1) {
      offsets[itemKey] = (offsets[itemKey] ?? 0) + (offsets[itemKey - 1] ?? 0);
    }

    const containerKeys = new Uint32Array(offsets.at(-1) ?? 0);
    const nextOffsets = offsets.slice();
    await forEachAppearance(containers, newestFirstKeys, (itemKey, containerKey) => {
      const offset = nextOffsets[itemKey] ?? 0;
      containerKeys[offset] = containerKey;
      nextOffsets[itemKey] = offset + 1;
    });
    return new ContentsIndex(containers, offsets, containerKeys);
  }

  getContents(containerKey: number): ContentRow[] {
    const contents = this.containers[containerKey]?.contents ?? [];
    const rows: ContentRow[] = [];
    for (let offset = 0; offset < contents.length; offset += CONTENT_ROW_LENGTH) {
      const item = this.containers[contents[offset] ?? -1]?.item;
      const colorId = contents[offset + 1] ?? NO_COLOR_ID;
      if (item) {
        rows.push({
          item,
          colorId: colorId === NO_COLOR_ID ? null : colorId,
          quantity: contents[offset + 2] ?? 0,
          isSpare: contents[offset + 3] === 1,
        });
      }
    }
    return rows;
  }

  /** Reads the packed rows without creating objects, since one request can visit a million. */
  forEachPartKey(containerKey: number, visitPart: PartVisitor<number>): void {
    const visitContainer = (key: number, multiplier: number, depth: number) => {
      const contents = this.containers[key]?.contents;
      for (let offset = 0; contents && offset < contents.length; offset += CONTENT_ROW_LENGTH) {
        const itemKey = contents[offset] ?? 0;
        const colorId = contents[offset + 1] ?? NO_COLOR_ID;
        const quantity = (contents[offset + 2] ?? 0) * multiplier;
        const isSpare = contents[offset + 3] === 1;
        if (isSpare) {
          continue;
        }
        if (colorId !== NO_COLOR_ID) {
          visitPart(itemKey, colorId, quantity);
        } else if (depth < MAX_NESTING_DEPTH) {
          visitContainer(itemKey, quantity, depth + 1);
        }
      }
    };
    visitContainer(containerKey, 1, 1);
  }

  countAppearances(itemKey: number): number {
    return this.getContainerKeys(itemKey).length;
  }

  listAppearances(itemKey: number, offset: number, limit: number): Appearance[] {
    return [...this.getContainerKeys(itemKey).subarray(offset, offset + limit)].flatMap((key) => {
      const container = this.containers[key];
      return container ? [{ item: container.item, quantity: sumQuantity(container, itemKey) }] : [];
    });
  }

  private getContainerKeys(itemKey: number): Uint32Array {
    return this.containerKeys.subarray(
      this.appearanceOffsets[itemKey],
      this.appearanceOffsets[itemKey + 1],
    );
  }
}

/** Visits each pair of an item and a listed container once, although it can have many rows. */
async function forEachAppearance(
  containers: readonly Container[],
  containerKeys: Uint32Array,
  visitAppearance: (itemKey: number, containerKey: number) => void,
): Promise<void> {
  const lastContainerKeys = new Int32Array(containers.length).fill(-1);
  await forEachInSlices(containerKeys, (containerKey) => {
    const container = containers[containerKey];
    const contents = container?.isListed ? (container.contents ?? []) : [];
    for (let offset = 0; offset < contents.length; offset += CONTENT_ROW_LENGTH) {
      const itemKey = contents[offset] ?? 0;
      if (lastContainerKeys[itemKey] !== containerKey) {
        lastContainerKeys[itemKey] = containerKey;
        visitAppearance(itemKey, containerKey);
      }
    }
  });
}

function sumQuantity({ contents }: Container, itemKey: number): number {
  let quantity = 0;
  for (let offset = 0; contents && offset < contents.length; offset += CONTENT_ROW_LENGTH) {
    if (contents[offset] === itemKey) {
      quantity += contents[offset + 2] ?? 0;
    }
  }
  return quantity;
}
