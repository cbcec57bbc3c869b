import { normalizeKeyword } from '../../../files/table';
import { listColorMappings } from '../../catalog/mappingRepository';
import type { ItemReference } from '../rows/readItemReference';
import type { MatchContext } from './matchItems';

const LDRAW_INHERITED_COLOR = '16';

type ColorMatcher = (reference: ItemReference) => number | null;

/** Returns a function from a row's color number or name to the catalog's color id, or null. */
export async function createColorMatcher({
  database,
  snapshot,
  numbering,
}: MatchContext): Promise<ColorMatcher> {
  const system = numbering === 'ldraw' ? 'LD' : 'BL';
  const mappings = (await listColorMappings(database, system)).filter((row) => row.isImportId);
  const ownIds = snapshot.colors.map(({ id }) => [String(id), id] as const);
  const mappedIds = mappings.map(
    ({ externalId, colorId }) => [String(externalId), colorId] as const,
  );
  const ownNames = snapshot.colors.map(({ id, name }) => [normalizeColorName(name), id] as const);
  const mappedNames = mappings.flatMap(({ externalNames, colorId }) =>
    externalNames.map((name) => [normalizeColorName(name), colorId] as const),
  );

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
  const colorIdsByName = new Map(
    numbering === 'bricklink' ? [...ownNames, ...mappedNames] : [...mappedNames, ...ownNames],
  );

  return ({ colorText, colorName }) =>
    colorIdsByNumber.get(colorText) ??
    colorIdsByName.get(normalizeColorName(colorName || colorText)) ??
    null;
}

function normalizeColorName(name: string): string {
  return normalizeKeyword(name).replace('grey', 'gray');
}
