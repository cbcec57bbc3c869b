import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { TextButton } from '@/components/primitives/TextButton';
import { SPACING } from '@/components/theme';
import { ItemHeading } from '@/components/values/ItemHeading';
import { getGradeLabel } from '@/utils/copyCondition';
import { formatMoneyRange } from '@/utils/money';

import type { ValuedCopy } from './collectionStatistics';

interface MostValuableCopiesProps {
  /** Most valuable first. */
  valuedCopies: ValuedCopy[];
  currency: string;
}

const COLLAPSED_ROW_COUNT = 3;

export function MostValuableCopies({ valuedCopies, currency }: MostValuableCopiesProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionHeader
        title="Most valuable"
        trailing={
          valuedCopies.length > COLLAPSED_ROW_COUNT && (
            <TextButton
              label={isExpanded ? 'See fewer' : 'See more'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )
        }
      />
      <ListCard>
        {valuedCopies
          .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
          .map(({ copy, value }) => (
            <ScalePressable
              key={copy.id}
              onPress={() => router.push(`/copies/${copy.id}`)}
              style={styles.row}
            >
              <ItemHeading
                item={copy.item}
                imageSize={48}
                detail={getGradeLabel(copy)}
                amountText={formatMoneyRange(value.low, value.high, currency)}
              />
            </ScalePressable>
          ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingRight: SPACING.card },
});
