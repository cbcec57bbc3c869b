import type { ReactNode } from 'react';

import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { TextButton } from '@/components/primitives/TextButton';
import { formatNumber } from '@/utils/numbers';

/** How many rows a section shows before "See all". */
export const PREVIEW_ROW_COUNT = 3;

interface DetailSectionProps {
  title: string;
  count: number;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function DetailSection({ title, count, onSeeAll, children }: DetailSectionProps) {
  return (
    <Column gap="xs" role="region" aria-label={title}>
      <SectionHeader
        title={title}
        detail={formatNumber(count)}
        trailing={onSeeAll && <TextButton label="See all" onPress={onSeeAll} />}
      />
      {children}
    </Column>
  );
}
