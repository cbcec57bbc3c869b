import { MAX_NAME_LENGTH, MIN_COLOR_ID } from '../limits';
import type { Color } from '../schemas';
import type { CatalogFileReader } from './catalogFile';

export async function readColors(readFile: CatalogFileReader): Promise<Map<number, Color>> {
  const colorById = new Map<number, Color>();
  await readFile(
    { name: 'colors', columns: ['id', 'name', 'rgb', 'is_trans'], requirement: 'non_empty' },
    (row) => {
      const id = row.getInteger('id', MIN_COLOR_ID);
      const rgb = row.getText('rgb');
      if (!/^[\da-f]{6}$/i.test(rgb)) {
        throw row.createError(`rgb must be six hexadecimal digits, not "${rgb}"`);
      }
      if (colorById.has(id)) {
        throw row.createError(`id ${id} is listed twice`);
      }
      colorById.set(id, {
        id,
        name: row.getText('name', MAX_NAME_LENGTH),
        rgb: rgb.toUpperCase(),
        isTransparent: row.getBoolean('is_trans'),
      });
    },
  );
  return colorById;
}
