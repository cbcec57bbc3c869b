import { MAX_URL_LENGTH, MIN_COLOR_ID } from '../limits';
import { NO_COLOR_ID } from '../packedContents';
import type { Color } from '../schemas';
import type { CatalogFileReader } from './catalogFile';
import type { ParsedItem, ParsedItems } from './parsedItem';

interface Inventory {
  container: ParsedItem;
  version: number;
  isLatest: boolean;
}

const CHILD_FILES = [
  { name: 'inventory_sets', numberColumn: 'set_num', type: 'set' },
  { name: 'inventory_minifigs', numberColumn: 'fig_num', type: 'minifig' },
] as const;

/** Fills in `contents` from each item's highest inventory version, and what follows from it. */
export async function readContents(
  readFile: CatalogFileReader,
  items: ParsedItems,
  colorById: Map<number, Color>,
): Promise<void> {
  const inventoryById = await readInventories(readFile, items);

  for (const { name, numberColumn, type } of CHILD_FILES) {
    const columns = ['inventory_id', numberColumn, 'quantity'] as const;
    await readFile({ name, columns, requirement: 'present' }, (row) => {
      const inventory = inventoryById.get(row.getInteger('inventory_id'));
      const child = items.find(type, row.getText(numberColumn));
      const quantity = row.getInteger('quantity', 1);
      if (!inventory || !child) {
        return 'dangling';
      }
      if (inventory.isLatest) {
        addContentRow(inventory.container, child, NO_COLOR_ID, quantity, false);
      }
    });
  }

  // Minifigs have their years by now, so a part can inherit one through a minifig.
  await readFile(
    {
      name: 'inventory_parts',
      columns: ['inventory_id', 'part_num', 'color_id', 'quantity', 'is_spare'],
      optionalColumns: ['img_url'],
      requirement: 'non_empty',
    },
    (row) => {
      const inventory = inventoryById.get(row.getInteger('inventory_id'));
      const part = items.find('part', row.getText('part_num'));
      const colorId = row.getInteger('color_id', MIN_COLOR_ID);
      const quantity = row.getInteger('quantity', 1);
      const isSpare = row.getBoolean('is_spare');
      if (!inventory || !part || !colorById.has(colorId)) {
        return 'dangling';
      }
      if (inventory.isLatest) {
        addContentRow(inventory.container, part, colorId, quantity, isSpare);
        addColorUsage(part, colorId, row.getOptionalText('img_url', MAX_URL_LENGTH));
      }
    },
  );
}

async function readInventories(
  readFile: CatalogFileReader,
  items: ParsedItems,
): Promise<Map<number, Inventory>> {
  const inventoryById = new Map<number, Inventory>();
  const latestByContainer = new Map<ParsedItem, Inventory>();
  await readFile(
    { name: 'inventories', columns: ['id', 'version', 'set_num'], requirement: 'non_empty' },
    (row) => {
      const id = row.getInteger('id');
      const version = row.getInteger('version');
      const container = items.findSetOrMinifig(row.getText('set_num'));
      if (inventoryById.has(id)) {
        throw row.createError(`id ${id} is listed twice`);
      }
      if (!container) {
        return 'dangling';
      }
      const inventory = { container, version, isLatest: false };
      inventoryById.set(id, inventory);
      if (version > (latestByContainer.get(container)?.version ?? -1)) {
        latestByContainer.set(container, inventory);
      }
    },
  );
  for (const inventory of latestByContainer.values()) {
    inventory.isLatest = true;
  }
  return inventoryById;
}

function addContentRow(
  container: ParsedItem,
  child: ParsedItem,
  colorId: number,
  quantity: number,
  isSpare: boolean,
): void {
  container.contents ??= [];
  container.contents.push(child.index, colorId, quantity, Number(isSpare));

  const isEarliest = container.year !== null && container.year < (child.year ?? Infinity);
  if (isEarliest && child.type !== 'set') {
    child.year = container.year;
  }
  if (isEarliest && child.type === 'minifig') {
    child.theme = container.theme;
    child.subthemes = container.subthemes;
  }
}

function addColorUsage(part: ParsedItem, colorId: number, imageUrl: string | null): void {
  part.usageByColorId ??= new Map();
  const usage = part.usageByColorId.get(colorId);
  if (usage) {
    usage.rowCount += 1;
    usage.imageUrl ??= imageUrl;
  } else {
    part.usageByColorId.set(colorId, { imageUrl, rowCount: 1 });
  }
}
