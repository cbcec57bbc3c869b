import { forEachInSlices } from '../../catalog/forEachInSlices';
import { findElements } from '../../catalog/mappingRepository';
import type { ItemSummary } from '../../catalog/schemas';
import { formatCsv } from '../../exports/formatCsv';
import type { ItemReference } from '../rows/readItemReference';
import type { ImportTarget, SourceRow } from '../rows/sourceRow';
import type { ImportRow, ImportRowError, RowErrorCode } from '../schemas';
import { createColorMatcher } from './createColorMatcher';
import { listItemTypes, matchItems, type MatchContext } from './matchItems';
import { suggestItems } from './suggestItems';

// Bounds the search time and the response size. Old exports have about 1,000 unknown rows.
const MAX_SUGGESTED_ROW_COUNT = 2_000;

type MatchResult = ImportRow | ImportRowError;

export type RowMatcher = (sourceRows: SourceRow[]) => Promise<MatchResult[]>;

/** Returns a function that turns each source row of one file into a row or a row error. */
export async function createRowMatcher(
  context: MatchContext,
  target: ImportTarget,
): Promise<RowMatcher> {
  const matchColor = await createColorMatcher(context);
  let suggestedRowCount = 0;

  function listSuggestions(reference: ItemReference, items: ItemSummary[]): ItemSummary[] {
    if (items.length === 1) {
      return items;
    }
    suggestedRowCount += 1;
    if (suggestedRowCount > MAX_SUGGESTED_ROW_COUNT) {
      return [];
    }
    return items.length > 0 ? items : suggestItems(context.snapshot, reference);
  }

  function matchRow(row: SourceRow, items: ItemSummary[], colorId: number | null): MatchResult {
    const { lineNumber, reference, quantity, isWishlist, details } = row;
    const hasColorText = reference.colorText !== '' || reference.colorName !== '';
    const needsColor =
      reference.itemType === 'part' && !isWishlist && (target === 'parts' || hasColorText);
    const code = findErrorCode(row, items, needsColor && colorId === null);
    const [item] = items;
    if (code === null && item && quantity !== null) {
      return { lineNumber, item, colorId, quantity, isWishlist, ...details };
    }
    return {
      lineNumber,
      code: code ?? 'invalid_quantity',
      rawText: formatCsv([row.cells]),
      number: reference.number,
      name: reference.name,
      itemTypes: listItemTypes(reference),
      colorId,
      quantity,
      isWishlist,
      suggestions: code === 'unsupported_item_type' ? [] : listSuggestions(reference, items),
      ...details,
    };
  }

  return async function matchRows(sourceRows: SourceRow[]): Promise<MatchResult[]> {
    const references = sourceRows.map((row) => row.reference);
    const elementIds = references.map(({ elementId }) => elementId).filter((id) => id !== '');
    const elements = await findElements(context.database, elementIds);
    const itemsByReference = await matchItems({ ...context, elements }, references);
    const results: MatchResult[] = [];
    await forEachInSlices(sourceRows, (row) => {
      const { reference } = row;
      const colorId =
        reference.itemType === 'part'
          ? matchColor(reference, elements.get(reference.elementId)?.colorId)
          : null;
      results.push(matchRow(row, itemsByReference.get(reference) ?? [], colorId));
    });
    return results;
  };
}

/** Reports the problem that the user has to solve first. */
function findErrorCode(
  { errorCode, reference }: SourceRow,
  items: ItemSummary[],
  isColorUnknown: boolean,
): RowErrorCode | null {
  if (errorCode === 'unsupported_item_type') {
    return errorCode;
  }
  if (items.length === 0) {
    return reference.number === '' ? 'missing_number' : 'unknown_item';
  }
  if (items.length > 1) {
    return 'ambiguous_item';
  }
  return isColorUnknown ? 'unknown_color' : errorCode;
}
