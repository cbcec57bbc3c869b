import { Card } from '@/components/cards/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';

import { Skeleton, SkeletonBlock } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  imageSize?: number;
}

export function ListSkeleton({ rowCount = 6, imageSize = 70 }: ListSkeletonProps) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} padding="compact">
          <Row gap="lg">
            <SkeletonBlock width={imageSize} height={imageSize} />
            <Column flex={1}>
              <SkeletonBlock width="32%" height={10} />
              <SkeletonBlock width={index % 2 === 0 ? '72%' : '54%'} height={14} />
              <SkeletonBlock width="46%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
