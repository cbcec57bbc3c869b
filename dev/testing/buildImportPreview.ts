import { buildItem } from '@/dev/testing/buildItem';
import type { TestServices } from '@/dev/testing/createTestServices';
import type { ImportPreview, ImportRow, ImportRowError } from '@/types/imports';
import type { DocumentPicker } from '@/types/services';

export function buildImportRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    lineNumber: 2,
    item: buildItem(),
    colorId: null,
    quantity: 1,
    isWishlist: false,
    ...overrides,
  };
}

export function buildImportRowError(overrides: Partial<ImportRowError> = {}): ImportRowError {
  return {
    lineNumber: 3,
    code: 'unknown_item',
    rawText: '1O281,Bonsai',
    number: '1O281',
    name: 'Bonsai',
    itemTypes: ['set', 'minifig'],
    colorId: null,
    quantity: 1,
    isWishlist: false,
    suggestions: [],
    ...overrides,
  };
}

export function buildImportPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    format: 'spreadsheet',
    rows: [],
    rowErrors: [],
    questions: [],
    headerText: 'Number,Name',
    unusedColumns: [],
    ignoredRowCount: 0,
    maxCopyCount: 100_000,
    ...overrides,
  };
}

export function preparePickedDocument(services: TestServices, sizeBytes = 5): void {
  const uri = services.writeFile('file:///picked/list.csv', '10497');
  const document = { uri, name: 'list.csv', mimeType: 'text/csv', sizeBytes };
  jest.mocked<DocumentPicker>(services.documentPicker).pickDocuments.mockResolvedValue([document]);
}
