import {
  MAX_NAME_LENGTH,
  MAX_NUMBER_LENGTH,
  MAX_SUBTHEMES_LENGTH,
  MAX_THEME_LENGTH,
  MAX_URL_LENGTH,
  MAX_YEAR,
} from '../limits';
import type { ItemType } from '../schemas';
import type { CatalogFileReader } from './catalogFile';
import type { CatalogRow } from './catalogRow';
import { ParsedItems } from './parsedItem';

interface Theme {
  name: string;
  parentId: number | null;
}

export async function readItems(readFile: CatalogFileReader): Promise<ParsedItems> {
  const themeById = await readThemes(readFile);
  const items = new ParsedItems();

  function readNewNumber<Column extends string>(
    row: CatalogRow<Column>,
    column: Column,
    type: ItemType,
  ): string {
    const number = row.getText(column, MAX_NUMBER_LENGTH);
    if (items.find(type, number)) {
      throw row.createError(`${column} ${number} is listed twice`);
    }
    return number;
  }

  await readFile(
    {
      name: 'sets',
      columns: ['set_num', 'name', 'year', 'theme_id', 'num_parts'],
      optionalColumns: ['img_url'],
      requirement: 'non_empty',
    },
    (row) => {
      const [theme = null, ...subthemes] = listThemeNames(themeById, row.getInteger('theme_id'));
      items.add({
        type: 'set',
        number: readNewNumber(row, 'set_num', 'set'),
        name: row.getText('name', MAX_NAME_LENGTH),
        theme,
        subthemes: subthemes.join(', ').slice(0, MAX_SUBTHEMES_LENGTH) || null,
        year: row.getOptionalInteger('year', 1, MAX_YEAR),
        pieces: row.getOptionalInteger('num_parts'),
        imageUrl: row.getOptionalText('img_url', MAX_URL_LENGTH),
      });
    },
  );
  await readFile(
    {
      name: 'minifigs',
      columns: ['fig_num', 'name', 'num_parts'],
      optionalColumns: ['img_url'],
      requirement: 'non_empty',
    },
    (row) => {
      items.add({
        type: 'minifig',
        number: readNewNumber(row, 'fig_num', 'minifig'),
        name: row.getText('name', MAX_NAME_LENGTH),
        pieces: row.getOptionalInteger('num_parts'),
        imageUrl: row.getOptionalText('img_url', MAX_URL_LENGTH),
      });
    },
  );
  await readFile(
    { name: 'parts', columns: ['part_num', 'name'], requirement: 'non_empty' },
    (row) => {
      items.add({
        type: 'part',
        number: readNewNumber(row, 'part_num', 'part'),
        name: row.getText('name', MAX_NAME_LENGTH),
      });
    },
  );
  return items;
}

async function readThemes(readFile: CatalogFileReader): Promise<Map<number, Theme>> {
  const themeById = new Map<number, Theme>();
  await readFile(
    { name: 'themes', columns: ['id', 'name', 'parent_id'], requirement: 'non_empty' },
    (row) => {
      const id = row.getInteger('id');
      if (themeById.has(id)) {
        throw row.createError(`id ${id} is listed twice`);
      }
      themeById.set(id, {
        name: row.getText('name', MAX_THEME_LENGTH),
        parentId: row.getOptionalInteger('parent_id'),
      });
    },
  );
  return themeById;
}

/** Returns the names from the top-level theme down to `themeId`; none if that id is unknown. */
function listThemeNames(themeById: Map<number, Theme>, themeId: number): string[] {
  const themes: Theme[] = [];
  let theme = themeById.get(themeId);
  while (theme && !themes.includes(theme)) {
    themes.unshift(theme);
    theme = theme.parentId === null ? undefined : themeById.get(theme.parentId);
  }
  return themes.map(({ name }) => name);
}
