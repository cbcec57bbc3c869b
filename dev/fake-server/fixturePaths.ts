import path from 'node:path';

import type { PartsExportFormat } from '@/redux/api/generated/studshelfApi';

const EXPORT_FILE_NAMES = {
  collection: 'collection.csv',
  'bricklink-xml': 'parts.xml',
  'rebrickable-csv': 'parts.csv',
};

export const RESPONSES_FILE = path.join(__dirname, 'fixtures/responses.json');
export const MEDIA_FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/media');

export function getExportFixturePath(exportName: 'collection' | PartsExportFormat): string {
  return path.join(__dirname, 'fixtures', EXPORT_FILE_NAMES[exportName]);
}
