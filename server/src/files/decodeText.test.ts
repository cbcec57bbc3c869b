import { expect, it } from 'vitest';

import { decodeText } from './decodeText';

it.each([
  ['UTF-8', Buffer.from('Küche €')],
  ['UTF-8 with a byte order mark', Buffer.from('\uFEFFKüche €')],
  ['UTF-16 LE', Buffer.from('\uFEFFKüche €', 'utf16le')],
  ['UTF-16 BE', Buffer.from('\uFEFFKüche €', 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('K\xFCche \x80', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe('Küche €');
});
