// Rewrites fixtures/ from the server of `npm run dev`: npm run record:fixtures
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { create } from 'axios';

import { API_PORT, runCommand } from '@/dev/commands/preview';
import {
  getExportFixturePath,
  MEDIA_FIXTURE_DIRECTORY,
  RESPONSES_FILE,
} from '@/dev/fake-server/fixturePaths';
import { DEMO_LOGIN } from '@/dev/seed/demoLogin';
import type * as Api from '@/redux/api/generated/studshelfApi';
import type { ImportTarget } from '@/types/imports';

const SET_NUMBERS = ['75192-1', '10497-1', '40567-1', '6990-1', '6285-1'];
const SET_WITHOUT_SALES = '6285-1';
const SERIES_NUMBER = '71045';
const MOC_SEARCH_TEXT = 'rocket';
const MOC_PARTS_FILE = path.join(__dirname, '../sample-data/mocs/retro-rocket/parts.csv');
const PARTS_EXPORT_FORMATS: Api.PartsExportFormat[] = ['bricklink-xml', 'rebrickable-csv'];
const WHOLE_RESPONSE_PATHS = ['/catalog/facets', '/colors', '/currencies', '/me/blocked-users'];

const api = create({ baseURL: `http://127.0.0.1:${API_PORT}` });
const responses: Record<string, object> = {};

async function recordResponse<Body extends object>(url: string, params?: object): Promise<Body> {
  const { data } = await api.get<Body>(url, { params });
  responses[url] = data;
  return data;
}

async function recordSets(): Promise<Api.ItemSummary[]> {
  const sets = [];
  for (const number of SET_NUMBERS) {
    const page = await recordResponse<Api.CatalogPage>('/catalog', { q: number, type: 'set' });
    sets.push(...page.items.filter((item) => item.number === number));
  }
  for (const { id, number } of sets) {
    const detail = await recordResponse<Api.GetCatalogItemApiResponse>(`/catalog/${id}`);
    const history = await recordResponse(`/catalog/${id}/value-history`);
    if (number === SET_WITHOUT_SALES) {
      responses.emptyItemDetail = { ...detail, contents: [] };
      responses.emptyValueHistory = history;
    }
  }
  responses['/catalog'] = { items: sets };
  return sets;
}

async function recordSeries(): Promise<void> {
  const table = await recordResponse<Api.ListBagCodesApiResponse>('/catalog/bag-codes');
  table.items = table.items.filter(({ series }) => series.number.startsWith(SERIES_NUMBER));
}

async function recordGallery(): Promise<void> {
  await rm(MEDIA_FIXTURE_DIRECTORY, { recursive: true, force: true });
  await mkdir(MEDIA_FIXTURE_DIRECTORY, { recursive: true });
  const page = await recordResponse<Api.GalleryPage>('/gallery', { q: MOC_SEARCH_TEXT });
  for (const { id } of page.items) {
    const { photos } = await recordResponse<Api.MocDetail>(`/mocs/${id}`);
    await recordResponse('/me/part-coverage', { mocId: id });
    for (const { storageKey } of photos) {
      const url = `/media/${storageKey}?size=thumbnail`;
      const { data } = await api.get<Buffer>(url, { responseType: 'arraybuffer' });
      await writeFile(path.join(MEDIA_FIXTURE_DIRECTORY, `${storageKey}.jpg`), data);
    }
  }
}

async function recordImportPreview(target: ImportTarget, csv: string): Promise<Api.ImportPreview> {
  const url = `/imports/${target}`;
  const body = new FormData();
  body.append('file', new Blob([csv]));
  const { data } = await api.post<Api.ImportPreview>(url, body);
  responses[url] = data;
  return data;
}

async function recordImportsAndExports(): Promise<void> {
  await recordImportPreview('collection', ['Set Number', ...SET_NUMBERS].join('\n'));
  const { rows } = await recordImportPreview('parts', await readFile(MOC_PARTS_FILE, 'utf8'));

  const parts = rows.map(({ item, colorId, quantity }) => ({
    partItemId: item.id,
    colorId,
    quantity,
  }));
  for (const format of PARTS_EXPORT_FORMATS) {
    const { data } = await api.post<string>('/exports/parts', { parts }, { params: { format } });
    await writeFile(getExportFixturePath(format), data);
  }
  const { data } = await api.get<string>('/exports/collection.csv');
  await writeFile(getExportFixturePath('collection'), data);
}

/** Removes the addresses of the computer that makes the recording. */
function omitLocalUrl(_key: string, value: unknown) {
  return typeof value === 'string' && value.startsWith('http://') ? null : value;
}

runCommand(async () => {
  const { data: session } = await api.post<Api.AuthResponse>('/auth/signin', DEMO_LOGIN);
  api.defaults.headers.common.Authorization = `Bearer ${session.token}`;

  const setIds = (await recordSets()).map(({ id }) => id);
  await Promise.all(WHOLE_RESPONSE_PATHS.map((url) => recordResponse(url)));
  await recordSeries();
  await recordGallery();
  await recordImportsAndExports();

  const valuation = await recordResponse<Api.Valuation>('/me/valuation');
  valuation.items = valuation.items.filter(({ itemId }) => setIds.includes(itemId));
  valuation.convertedPrices = [];

  const lines = Object.entries(responses).map(
    ([key, body]) => `${JSON.stringify(key)}: ${JSON.stringify(body, omitLocalUrl)}`,
  );
  await writeFile(RESPONSES_FILE, `{\n${lines.sort().join(',\n')}\n}\n`);
});
