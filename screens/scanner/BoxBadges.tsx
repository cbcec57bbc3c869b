import { Row } from '@/components/layout/Row';
import { Badge } from '@/components/primitives/Badge';
import type { ScannedBoxWithOwnership } from '@/types/scanner';

import { DUPLICATE_STATUS, getBoxStatus } from './getBoxStatus';

export function BoxBadges({ box }: { box: ScannedBoxWithOwnership }) {
  return (
    <Row gap="xs" isWrapping>
      <Badge {...getBoxStatus(box)} />
      {box.isDuplicate && box.ownedCount > 0 && <Badge {...DUPLICATE_STATUS} />}
      {!box.entry.isConfirmed && <Badge label="Not yet confirmed" icon="help-circle-outline" />}
    </Row>
  );
}
