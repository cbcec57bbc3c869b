import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Divider } from '@/components/layout/Divider';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
