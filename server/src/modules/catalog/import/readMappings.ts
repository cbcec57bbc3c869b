import { z } from 'zod';

import { MAX_NUMBER_LENGTH, MIN_COLOR_ID } from '../limits';
import type { Color } from '../schemas';
import { EXTERNAL_SYSTEMS } from '../tables';
import type { catalogColorMappings, catalogElements, catalogItemMappings } from '../tables';
import type { CatalogFileReader } from './catalogFile';
import type { CatalogRow } from './catalogRow';
import type { ParsedItems } from './parsedItem';

export interface ParsedMappings {
  itemMappings: (typeof catalogItemMappings.$inferSelect)[];
  colorMappings: (typeof catalogColorMappings.$inferSelect)[];
  elements: (typeof catalogElements.$inferSelect)[];
}

const EXTERNAL_COLUMNS = ['ext_system', 'ext_id'] as const;
const DIRECTION_COLUMNS = ['is_import_id', 'is_export_id'] as const;

/** Reads the optional files that translate other sites' numbers, for the sites that we support. */
export async function readMappings(
  readFile: CatalogFileReader,
  items: ParsedItems,
  colorById: Map<number, Color>,
): Promise<ParsedMappings> {
  const mappings: ParsedMappings = { itemMappings: [], colorMappings: [], elements: [] };

  for (const kind of ['part', 'set'] as const) {
    const numberColumn = `${kind}_num` as const;
    await readFile(
      {
        name: `${kind}_mappings`,
        columns: [numberColumn, ...EXTERNAL_COLUMNS],
        optionalColumns: DIRECTION_COLUMNS,
        requirement: 'optional',
      },
      (row) => {
        const number = row.getText(numberColumn);
        const item = kind === 'part' ? items.find('part', number) : items.findSetOrMinifig(number);
        const externalFields = readExternalFields(row);
        if (!item) {
          return 'dangling';
        }
        if (externalFields) {
          mappings.itemMappings.push({ ...externalFields, itemId: item.id, itemType: item.type });
        }
      },
    );
  }

  await readFile(
    {
      name: 'color_mappings',
      columns: ['id', ...EXTERNAL_COLUMNS],
      optionalColumns: ['ext_descr', ...DIRECTION_COLUMNS],
      requirement: 'optional',
    },
    (row) => {
      const colorId = row.getInteger('id', MIN_COLOR_ID);
      const externalFields = readExternalFields(row);
      if (!colorById.has(colorId)) {
        return 'dangling';
      }
      if (externalFields) {
        mappings.colorMappings.push({ ...externalFields, colorId, externalNames: readNames(row) });
      }
    },
  );

  await readFile(
    {
      name: 'elements',
      columns: ['element_id', 'part_num', 'color_id'],
      optionalColumns: ['design_id'],
      requirement: 'optional',
    },
    (row) => {
      const part = items.find('part', row.getText('part_num'));
      const colorId = row.getInteger('color_id', MIN_COLOR_ID);
      if (!part || !colorById.has(colorId)) {
        return 'dangling';
      }
      mappings.elements.push({
        elementId: row.getText('element_id', MAX_NUMBER_LENGTH),
        itemId: part.id,
        colorId,
        designId: row.getOptionalText('design_id', MAX_NUMBER_LENGTH),
      });
    },
  );
  return mappings;
}

type ExternalColumn = (typeof EXTERNAL_COLUMNS | typeof DIRECTION_COLUMNS)[number];

/** Returns null for an unsupported site. A mapping without direction columns works both ways. */
function readExternalFields(row: CatalogRow<ExternalColumn>) {
  const systemName = row.getText('ext_system');
  const externalSystem = EXTERNAL_SYSTEMS.find((system) => system === systemName);
  if (!externalSystem) {
    return null;
  }
  const [isImportId = true, isExportId = true] = DIRECTION_COLUMNS.map(
    (column) => row.getOptionalText(column) === null || row.getBoolean(column),
  );
  const externalId = row.getText('ext_id', MAX_NUMBER_LENGTH);
  return { externalSystem, externalId, isImportId, isExportId };
}

function readNames(row: CatalogRow<'ext_descr'>): string[] {
  const text = row.getOptionalText('ext_descr') ?? '[]';
  try {
    return z.array(z.string()).parse(JSON.parse(text));
  } catch {
    throw row.createError(`ext_descr must be a JSON array of strings, not ${text}`);
  }
}
