import { promisify } from 'node:util';
import { constants, gzip, gzipSync } from 'node:zlib';

import { accepts } from 'hono/accepts';
import { createMiddleware } from 'hono/factory';

const TEXT_CONTENT_TYPE_PATTERN = /^(application\/json|text\/)/;
const MIN_COMPRESSED_BYTES = 1024;
/** Takes about 2 ms. A larger body goes to the thread pool, so that other requests continue. */
const MAX_SYNCHRONOUS_BYTES = 512 * 1024;
/** The default level takes seven times as long on a large set, for a 15% smaller body. */
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

const gzipInThreadPool = promisify(gzip);

function compressBytes(bytes: Uint8Array) {
  return bytes.length > MAX_SYNCHRONOUS_BYTES
    ? gzipInThreadPool(bytes, GZIP_OPTIONS)
    : gzipSync(bytes, GZIP_OPTIONS);
}

/**
 * Compresses text responses with gzip. Hono's compress() pipes each body through web streams and
 * the thread pool, which takes longer than most handlers and queues behind image processing.
 */
export function compressResponses() {
  return createMiddleware(async (context, next) => {
    await next();
    const { headers, status } = context.res;
    if (!TEXT_CONTENT_TYPE_PATTERN.test(headers.get('Content-Type') ?? '')) {
      return;
    }
    headers.append('Vary', 'Accept-Encoding');
    const encoding = accepts(context, {
      header: 'Accept-Encoding',
      supports: ['gzip'],
      default: 'identity',
    });
    if (encoding !== 'gzip') {
      return;
    }

    let body: Uint8Array<ArrayBuffer> = new Uint8Array(await context.res.arrayBuffer());
    if (body.length >= MIN_COMPRESSED_BYTES) {
      body = await compressBytes(body);
      headers.set('Content-Encoding', 'gzip');
      headers.delete('Content-Length');
    }
    // Assigning over a response would copy its headers again and wrap the body in a stream.
    context.res = undefined;
    context.res = new Response(body, { status, headers });
  });
}
