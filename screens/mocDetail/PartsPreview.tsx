import { router } from 'expo-router';

import { ListCard } from '@/components/cards/ListCard';
import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { PartCoverageCard } from '@/components/partCoverage/PartCoverageCard';
import { TextButton } from '@/components/primitives/TextButton';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';

import { MocPartRow } from './MocPartRow';
import { useMocPartRows } from './useMocPartRows';

const PREVIEW_ROW_COUNT = 6;

export function PartsPreview({ moc }: { moc: MocDetail }) {
  const parts = useMocPartRows(moc);
  return (
    <Column gap="section">
      <PartCoverageCard mocId={moc.id} name={moc.title} />
      <SectionHeader
        title="Parts"
        detail={formatNumber(moc.partCount)}
        trailing={
          <TextButton
            label="See all"
            accessibilityLabel="See all parts"
            onPress={() => router.push(`/mocs/${moc.id}/parts`)}
          />
        }
      />
      <ListCard>
        {parts.slice(0, PREVIEW_ROW_COUNT).map((part) => (
          <MocPartRow key={part.key} part={part} />
        ))}
      </ListCard>
    </Column>
  );
}
