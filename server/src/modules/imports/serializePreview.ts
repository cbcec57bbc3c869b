import { chunk } from 'es-toolkit';

import { forEachInSlices } from '../catalog/forEachInSlices';
import type { ImportPreview } from './schemas';

const ROWS_PER_CHUNK = 250;

/** 50,000 rows are 20 MB of JSON, and one call of JSON.stringify would stall other requests. */
export async function serializePreview({ rows, rowErrors, ...summary }: ImportPreview) {
  return Buffer.concat([
    Buffer.from(`${JSON.stringify(summary).slice(0, -1)},"rows":[`),
    ...(await serializeElements(rows)),
    Buffer.from('],"rowErrors":['),
    ...(await serializeElements(rowErrors)),
    Buffer.from(']}'),
  ]);
}

/** Returns the JSON between an array's brackets. */
async function serializeElements(elements: object[]): Promise<Buffer[]> {
  const buffers: Buffer[] = [];
  await forEachInSlices(chunk(elements, ROWS_PER_CHUNK), (elementChunk, index) => {
    const separator = index === 0 ? '' : ',';
    buffers.push(Buffer.from(`${separator}${JSON.stringify(elementChunk).slice(1, -1)}`));
  });
  return buffers;
}
