import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { IconName } from '@/components/primitives/Icon';

export interface ImportSourceHint {
  title: string;
  subtitle: string;
  icon: IconName;
}

export function ImportSourceList({ sources }: { sources: readonly ImportSourceHint[] }) {
  return (
    <>
      <SectionHeader title="Works with" variant="overline" />
      <ListCard>
        {sources.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListCard>
    </>
  );
}
