import { Card } from '@/components/cards/Card';
import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ChartLegend } from '@/components/values/ChartLegend';
import { formatMoneyRange } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

import { AmountBar } from './AmountBar';
import type { ThemeValue } from './collectionStatistics';

interface ThemeValuesProps {
  themeValues: ThemeValue[];
  currency: string;
}

export function ThemeValues({ themeValues, currency }: ThemeValuesProps) {
  const maximum = Math.max(...themeValues.map(({ value }) => value.high));
  return (
    <>
      <SectionHeader
        title="By theme"
        trailing={
          <ChartLegend
            entries={[
              { label: 'Low', color: 'chartUsed' },
              { label: 'High', color: 'chartUsed', isFaded: true },
            ]}
          />
        }
      />
      <Card accessibilityLabel="Value by theme">
        <Column gap="card">
          {themeValues.map(({ label, value, copyCount }) => (
            <AmountBar
              key={label}
              label={label}
              detail={formatCount(copyCount, 'copy', 'copies')}
              amountText={formatMoneyRange(value.low, value.high, currency)}
              bounds={value}
              maximum={maximum}
            />
          ))}
        </Column>
      </Card>
    </>
  );
}
