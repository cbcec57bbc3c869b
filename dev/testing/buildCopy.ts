import { randomUUID } from 'node:crypto';

import { buildItem } from '@/dev/testing/buildItem';
import { COPY_DEFAULTS } from '@/redux/sync/recordDefinitions';
import type { Copy } from '@/types/records';

export function buildCopy({ item = buildItem(), ...overrides }: Partial<Copy> = {}): Copy {
  return {
    ...COPY_DEFAULTS,
    id: randomUUID(),
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    deletedAt: null,
    itemId: item.id,
    item,
    ...overrides,
  };
}
