import { isUtf8 } from 'node:buffer';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';

/** Decodes a user's file. A UTF-8 or UTF-16 byte order mark overrides the given encoding. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
