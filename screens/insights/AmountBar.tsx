import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import type { ColorName } from '@/components/theme';
import type { Bounds } from '@/utils/valueRanges';

interface AmountBarProps {
  label: string;
  detail?: string;
  amountText: string;
  bounds: Bounds;
  /** The amount that fills the bar. */
  maximum: number;
  color?: ColorName;
  isProminent?: boolean;
}

/** A bar that is solid up to the low amount and lighter up to the high one. */
export function AmountBar({
  label,
  detail,
  amountText,
  bounds,
  maximum,
  color,
  isProminent = false,
}: AmountBarProps) {
  const getFraction = (amount: number) => (maximum > 0 ? amount / maximum : 0);
  return (
    <Column gap="sm" accessible>
      <Row justify="space-between" align="baseline" isWrapping>
        <AppText variant="bodySmall" weight="semibold" style={styles.label}>
          {label}
          {detail !== undefined && (
            <AppText variant="caption" color="textMuted">{` · ${detail}`}</AppText>
          )}
        </AppText>
        <AppText
          variant={isProminent ? 'title2' : 'bodySmall'}
          weight={isProminent ? 'extrabold' : 'bold'}
        >
          {amountText}
        </AppText>
      </Row>
      <View aria-hidden>
        <ProgressBar
          label={label}
          fraction={getFraction(bounds.low)}
          secondaryFraction={getFraction(bounds.high)}
          color={color}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
