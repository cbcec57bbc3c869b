import type { Database } from '../../../db/database';
import { normalizeKeyword } from '../../../files/table';
import { listColorMappings, type ColorMapping } from '../../catalog/mappingRepository';
import type { ExternalSystem } from '../../catalog/tables';
import type { ItemReference } from '../rows/readItemReference';
import type { MatchContext } from './matchItems';

const LDRAW_INHERITED_COLOR = '16';

type ColorMatcher = (reference: ItemReference, elementColorId?: number) => number | null;

/**
 * Returns a function from a row's color number, element or color name to the catalog's color id.
 * The element precedes the name, because LEGO's "Dark Green" is the catalog's "Green".
 */
export async function createColorMatcher({
  database,
  snapshot,
  numbering,
}: MatchContext): Promise<ColorMatcher> {
  const system = numbering === 'ldraw' ? 'LD' : 'BL';
  const mappings = await listImportMappings(database, system);
  const ownIds = snapshot.colors.map(({ id }) => [String(id), id] as const);
  const mappedIds = mappings.map(
    ({ externalId, colorId }) => [String(externalId), colorId] as const,
  );
  const ownNames = snapshot.colors.map(({ id, name }) => [normalizeColorName(name), id] as const);
  const mappedNames = listNameEntries(mappings);
  const legoNames = listNameEntries(await listImportMappings(database, 'LE'));

  // In each list a later entry replaces an earlier one. Most LDraw numbers are the catalog's too.
  const colorIdsByNumber = new Map(
    {
      bricklink: mappedIds,
      ldraw: [...ownIds.filter(([number]) => number !== LDRAW_INHERITED_COLOR), ...mappedIds],
      rebrickable: ownIds,
      brickset: [],
      unspecified: ownIds,
    }[numbering],
  );
  const colorIdsByName = new Map([
    ...legoNames,
    ...(numbering === 'bricklink' ? [...ownNames, ...mappedNames] : [...mappedNames, ...ownNames]),
  ]);

  return ({ colorText, colorName }, elementColorId) =>
    colorIdsByNumber.get(colorText) ??
    elementColorId ??
    colorIdsByName.get(normalizeColorName(colorName || colorText)) ??
    null;
}

async function listImportMappings(database: Database, system: ExternalSystem) {
  return (await listColorMappings(database, system)).filter((row) => row.isImportId);
}

function listNameEntries(mappings: ColorMapping[]) {
  return mappings.flatMap(({ externalNames, colorId }) =>
    externalNames.map((name) => [normalizeColorName(name), colorId] as const),
  );
}

function normalizeColorName(name: string): string {
  return normalizeKeyword(name).replace('grey', 'gray');
}
