import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Row';
import { Badge } from '@/components/primitives/Badge';
import type { ScannedBoxWithOwnership } from '@/types/scanner';

import { DUPLICATE_STATUS, getBoxStatus } from './getBoxStatus';

interface BoxBadgesProps {
  box: ScannedBoxWithOwnership;
  /** Further badges for the same row. */
  children?: ReactNode;
}

export function BoxBadges({ box, children }: BoxBadgesProps) {
  return (
    <Row gap="xs" isWrapping>
      <Badge {...getBoxStatus(box)} />
      {box.isDuplicate && box.ownedCount > 0 && <Badge {...DUPLICATE_STATUS} />}
      {!box.entry.isConfirmed && <Badge label="Not yet confirmed" icon="help-circle-outline" />}
      {children}
    </Row>
  );
}
