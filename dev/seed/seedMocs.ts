import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { MocInput } from '@/redux/api/generated/studshelfApi';

import sampleMocs from '../sample-data/mocs/index.json';
import { pushRecords, SEED_TIMESTAMP, type SeedAccount } from './seedAccount';
import { getSampleItem, type SampleItems } from './seedCatalog';
import { SAMPLE_DATA_DIRECTORY } from './seedContext';

export interface MocSeed {
  slug: string;
  visibility: 'private' | 'published';
  /** Matches the files to attach as instructions. */
  instructionPattern?: RegExp;
}

async function readParts(directory: string, items: SampleItems) {
  const [, ...lines] = (await readFile(path.join(directory, 'parts.csv'), 'utf8'))
    .trim()
    .split('\n');
  return lines.map((line) => {
    const [partNumber = '', colorId, quantity] = line.split(',');
    return {
      partItemId: getSampleItem(items, partNumber).id,
      colorId: Number(colorId),
      quantity: Number(quantity),
    };
  });
}

async function isMocStored(account: SeedAccount, mocId: string): Promise<boolean> {
  const { data } = await account.api.get<{ records: { id: string }[] }>('/mocs');
  return data.records.some((record) => record.id === mocId);
}

export async function seedMoc(
  account: SeedAccount,
  items: SampleItems,
  { slug, visibility, instructionPattern }: MocSeed,
): Promise<void> {
  const mocId = account.getRecordId(slug);
  if (await isMocStored(account, mocId)) {
    return;
  }
  const directory = path.join(SAMPLE_DATA_DIRECTORY, 'mocs', slug);
  const fileNames = (await readdir(directory)).sort();

  async function uploadFiles(mediaRole: string, pattern?: RegExp): Promise<string[]> {
    const fileIds: string[] = [];
    for (const fileName of fileNames.filter((name) => pattern?.test(name))) {
      const id = account.getRecordId(`${slug} ${fileName}`);
      const form = new FormData();
      form.append('id', id);
      form.append('ownerType', 'moc');
      form.append('ownerId', mocId);
      form.append('mediaRole', mediaRole);
      form.append('file', new File([await readFile(path.join(directory, fileName))], fileName));
      await account.api.post('/media', form);
      fileIds.push(id);
    }
    return fileIds;
  }

  const sampleMoc = sampleMocs.find((moc) => moc.slug === slug);
  const moc: MocInput = {
    id: mocId,
    updatedAt: SEED_TIMESTAMP,
    title: sampleMoc?.title,
    description: sampleMoc?.description,
    visibility,
    parts: await readParts(directory, items),
    photoIds: await uploadFiles('photo', /^photo-/),
    instructionIds: await uploadFiles('instruction', instructionPattern),
  };
  await pushRecords(account, '/mocs', [moc]);
}
