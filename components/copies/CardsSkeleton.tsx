import { range } from 'es-toolkit';

import { Card } from '@/components/cards/Card';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Column';

interface CardsSkeletonProps {
  /** For each card, its number of labelled blocks. */
  blockCounts: number[];
  blockHeight: number;
}

/** Stands in for a page of cards that hold fields or figures. */
export function CardsSkeleton({ blockCounts, blockHeight }: CardsSkeletonProps) {
  return (
    <Skeleton>
      {blockCounts.map((blockCount, cardIndex) => (
        <Card key={cardIndex}>
          {range(blockCount).map((blockIndex) => (
            <Column key={blockIndex}>
              <SkeletonBlock width={blockIndex % 2 === 0 ? '36%' : '48%'} />
              <SkeletonBlock height={blockHeight} />
            </Column>
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}
