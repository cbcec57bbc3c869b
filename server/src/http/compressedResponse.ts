import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';

import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';
import type { JSONParsed } from 'hono/utils/types';

const MIN_COMPRESSED_BYTES = 1024;
/** Takes about 2 ms. A larger body goes to the thread pool, so that other requests continue. */
const MAX_SYNCHRONOUS_BYTES = 512 * 1024;
/** The default level takes seven times as long on a large set, for a 15% smaller body. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

export const JSON_HEADERS = { 'Content-Type': 'application/json' };

const gzipInThreadPool = promisify(gzip);

function compressBytes(bytes: Uint8Array) {
  return bytes.length > MAX_SYNCHRONOUS_BYTES
    ? gzipInThreadPool(bytes, GZIP_OPTIONS)
    : gzipSync(bytes, GZIP_OPTIONS);
}

/**
 * Responds with 200 and a text body, gzipped if the client accepts that. A middleware such as Hono's
 * compress() has to read the body back through web streams, which takes longer than most handlers.
 */
export async function respondWithText(
  context: Context,
  text: string | Uint8Array<ArrayBuffer>,
  headers: Record<string, string>,
): Promise<Response> {
  const bytes = typeof text === 'string' ? Buffer.from(text) : text;
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  context.header('Vary', 'Accept-Encoding', { append: true });
  if (encoding !== 'gzip' || bytes.length < MIN_COMPRESSED_BYTES) {
    return context.body(bytes, 200, headers);
  }
  return context.body(await compressBytes(bytes), 200, { ...headers, 'Content-Encoding': 'gzip' });
}

/** context.json() for a body that can be large enough to compress. */
export function respondWithJson<Body extends object>(
  context: Context,
  body: Body,
  headers: Record<string, string> = {},
) {
  const response = respondWithText(context, JSON.stringify(body), { ...JSON_HEADERS, ...headers });
  return response as Promise<Response & TypedResponse<JSONParsed<Body>, 200, 'json'>>;
}
