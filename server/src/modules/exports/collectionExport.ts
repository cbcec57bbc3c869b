import type { Database } from '../../db/database';
import type { CatalogSnapshot } from '../catalog/catalogSnapshot';
import type { CopyRow } from '../copies/tables';
import { formatCsv, type CsvValue } from './formatCsv';
import { formatMissingParts } from './missingPartsCell';
import { listCopyPages } from './repository';

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

type CellGetter = (copy: CopyRow, snapshot: CatalogSnapshot) => CsvValue | undefined;

const CELL_GETTERS_BY_HEADER: Record<string, CellGetter> = {
  type: (copy, snapshot) => snapshot.findItem(copy.itemId)?.type,
  number: (copy, snapshot) => snapshot.findItem(copy.itemId)?.number,
  name: (copy, snapshot) => snapshot.findItem(copy.itemId)?.name,
  color_id: (copy) => copy.colorId,
  color_name: ({ colorId }, snapshot) =>
    colorId === null ? null : snapshot.findColor(colorId)?.name,
  quantity: (copy) => copy.quantity,
  sealed: (copy) => copy.sealed,
  box_condition: (copy) => copy.boxCondition,
  instructions_present: (copy) => copy.instructionsPresent,
  completeness: (copy) => copy.completeness,
  missing_parts_note: (copy) => copy.missingPartsNote,
  missing_parts_list: (copy, snapshot) => formatMissingParts(snapshot, copy.missingParts),
  wear_grade: (copy) => copy.wearGrade,
  yellowing: (copy) => copy.yellowing,
  stickers_applied: (copy) => copy.stickersApplied,
  is_kept_built: (copy) => copy.isKeptBuilt,
  purchase_price: (copy) => copy.purchasePrice,
  purchase_currency: (copy) => copy.purchaseCurrency,
  purchase_date: (copy) => copy.purchaseDate,
  location: (copy) => copy.location,
  notes: (copy) => copy.notes,
  sold_at: (copy) => copy.soldAt,
  sale_price: (copy) => copy.salePrice,
  sale_currency: (copy) => copy.saleCurrency,
  is_sale_shared: (copy) => copy.isSaleShared,
  created_at: (copy) => copy.createdAt.toISOString(),
};

/** Formats one line for each copy, sold ones included, ordered by type and number. */
export async function formatCollectionCsv(
  database: Database,
  snapshot: CatalogSnapshot,
  userId: string,
): Promise<string> {
  const cellGetters = Object.values(CELL_GETTERS_BY_HEADER);
  const lines: string[] = [];
  for await (const page of listCopyPages(database, userId)) {
    for (const copy of page) {
      lines.push(formatCsv([cellGetters.map((getCell) => getCell(copy, snapshot) ?? null)]));
    }
  }
  const headerLine = formatCsv([Object.keys(CELL_GETTERS_BY_HEADER)]);
  return `${BYTE_ORDER_MARK}${[headerLine, ...lines.sort()].join('\r\n')}\r\n`;
}
