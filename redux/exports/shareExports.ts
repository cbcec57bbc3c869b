import { BYTE_ORDER_MARK, shareTextFile } from '@/lib/shareTextFile';
import type { ExportedPart, PartsExportFormat } from '@/redux/api/generated/studshelfApi';
import type { AppThunk } from '@/redux/types';
import { toIsoDate } from '@/utils/dates';

const COLLECTION_EXPORT_TIMEOUT_MS = 120_000;
const MAX_FILE_NAME_LENGTH = 50;

const PARTS_FILE_TYPES = {
  'bricklink-xml': { extension: 'xml', mimeType: 'text/xml' },
  'rebrickable-csv': { extension: 'csv', mimeType: 'text/csv' },
};

// These bypass RTK Query, whose base query expects JSON and keeps responses for offline use.

export function shareCollectionCsv(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { httpClient, services }) => {
    const { data } = await httpClient.get<string>('/exports/collection.csv', {
      responseType: 'text',
      timeout: COLLECTION_EXPORT_TIMEOUT_MS,
    });
    await shareTextFile(services, {
      fileName: `studshelf-collection-${toIsoDate(services.clock.getCurrentTime())}.csv`,
      mimeType: 'text/csv',
      // Whether decoding the response keeps the byte order mark depends on the platform.
      text: data.startsWith(BYTE_ORDER_MARK) ? data : BYTE_ORDER_MARK + data,
    });
  };
}

export function sharePartsList(
  listName: string,
  parts: readonly ExportedPart[],
  format: PartsExportFormat,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { httpClient, services }) => {
    const { data } = await httpClient.post<string>(
      '/exports/parts',
      {
        parts: parts.map(({ partItemId, colorId, quantity }) => ({
          partItemId,
          colorId,
          quantity,
        })),
      },
      { params: { format }, responseType: 'text' },
    );
    const { extension, mimeType } = PARTS_FILE_TYPES[format];
    const words = listName.slice(0, MAX_FILE_NAME_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? ['parts'];
    const fileName = `${words.join('-').toLowerCase()}.${extension}`;
    await shareTextFile(services, { fileName, mimeType, text: data });
  };
}
