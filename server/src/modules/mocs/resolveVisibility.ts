import { max } from 'date-fns';

import { assertNoClockSkew } from '../sync/assertNoClockSkew';
import type { MocInput } from './schemas';
import type { MocRow } from './tables';

type VisibilityChoice = Pick<MocRow, 'visibility' | 'visibilityUpdatedAt'>;

interface StoredState {
  storedRow: VisibilityChoice | undefined;
  tombstoneUpdatedAt?: Date;
}

/**
 * Returns the owner's latest choice. Visibility has its own timestamp, because otherwise a
 * description edited on a second device would republish an unpublished MOC.
 */
export function resolveVisibility(
  input: MocInput,
  { storedRow, tombstoneUpdatedAt }: StoredState,
  now: Date,
): VisibilityChoice {
  const visibilityUpdatedAt = new Date(input.visibilityUpdatedAt ?? input.updatedAt);
  assertNoClockSkew('visibilityUpdatedAt', visibilityUpdatedAt, now);
  const { visibility } = input;

  if (tombstoneUpdatedAt) {
    return {
      visibility: 'private',
      visibilityUpdatedAt: max([visibilityUpdatedAt, tombstoneUpdatedAt]),
    };
  }
  if (!storedRow) {
    return { visibility: visibility ?? 'private', visibilityUpdatedAt };
  }

  const leadMs = visibilityUpdatedAt.getTime() - storedRow.visibilityUpdatedAt.getTime();
  if (visibility !== undefined && (leadMs > 0 || (leadMs === 0 && visibility === 'private'))) {
    return { visibility, visibilityUpdatedAt };
  }
  return { visibility: storedRow.visibility, visibilityUpdatedAt: storedRow.visibilityUpdatedAt };
}
