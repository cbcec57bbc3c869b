import { XMLBuilder } from 'fast-xml-parser';

import type { Database } from '../../db/database';
import { ApiError } from '../../http/ApiError';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import { findExportNumbers, listColorMappings } from '../catalog/mappingRepository';
import type { Color, ItemSummary } from '../catalog/schemas';
import { formatCsv } from './formatCsv';
import type { ExportedPart } from './schemas';

const REBRICKABLE_ANY_COLOR_ID = 9999;
const BRICKLINK_ITEM_TYPES = { part: 'P', minifig: 'M', set: 'S' };

interface ResolvedPart {
  item: ItemSummary;
  color: Color | null;
  quantity: number;
}

export function resolveParts(snapshot: CatalogSnapshot, parts: ExportedPart[]): ResolvedPart[] {
  return parts.map(({ partItemId, colorId, quantity }) => {
    const item = snapshot.findItem(partItemId);
    if (!item) {
      throw new ApiError('unknown_item', `partItemId ${partItemId} is not in the catalog`);
    }
    const color = colorId === null ? null : snapshot.findColor(colorId);
    if (color === undefined) {
      throw new ApiError('unknown_color', `colorId ${colorId} is not in the catalog`);
    }
    return { item, color, quantity };
  });
}

export function formatRebrickableCsv(parts: ResolvedPart[]): string {
  const rows = parts.map(({ item, color, quantity }) => [
    item.number,
    color?.id ?? REBRICKABLE_ANY_COLOR_ID,
    quantity,
  ]);
  return `${formatCsv([['Part', 'Color', 'Quantity'], ...rows])}\r\n`;
}

/** Formats a wanted list. It has no XML declaration, which BrickLink's upload form rejects. */
export async function formatBrickLinkXml(database: Database, parts: ResolvedPart[]) {
  const itemIds = parts.map(({ item }) => item.id);
  const numbersByItemId = await findExportNumbers(database, { system: 'BL', itemIds });
  const colorMappings = (await listColorMappings(database, 'BL')).filter((row) => row.isExportId);
  const colorsById = new Map(colorMappings.map((row) => [row.colorId, row.externalId]));

  // Two molds can share one BrickLink number, and a wanted list cannot repeat an item.
  const entriesByKey = new Map<string, { MINQTY: number }>();
  for (const { item, color, quantity } of parts) {
    const brickLinkColor = color ? colorsById.get(color.id) : undefined;
    const identity = {
      ITEMTYPE: BRICKLINK_ITEM_TYPES[item.type],
      ITEMID: numbersByItemId.get(item.id) ?? item.number,
      COLOR: brickLinkColor,
      // BrickLink has no number for some colors.
      REMARKS: brickLinkColor === undefined ? color?.name : undefined,
    };
    const key = JSON.stringify(identity);
    entriesByKey.set(key, { ...identity, MINQTY: (entriesByKey.get(key)?.MINQTY ?? 0) + quantity });
  }
  return new XMLBuilder({ format: true }).build({
    INVENTORY: { ITEM: [...entriesByKey.values()] },
  });
}
