import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { SeriesProgressBar } from '@/components/feedback/SeriesProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { RADIUS, SPACING } from '@/components/theme';
import { ValueBadges } from '@/components/values/ValueBadges';
import { ValueLine } from '@/components/values/ValueLine';
import { WishlistButton } from '@/components/values/WishlistButton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { ValueRange } from '@/redux/api/generated/studshelfApi';
import { selectSeriesProgress } from '@/redux/selectors/bagCodes';
import type { ScannedBoxWithOwnership } from '@/types/scanner';
import { isSampleRange } from '@/utils/valueRanges';

import { BoxBadges } from './BoxBadges';

/** A scanned box is sealed; the used range is shown only when it alone has enough sales. */
function selectDisplayedRange(ranges: ValueRange[]): ValueRange | undefined {
  const sealedRange = ranges.find((range) => range.grade === 'new_sealed');
  return sealedRange?.low ? sealedRange : (ranges.find((range) => range.low) ?? sealedRange);
}

export function MatchedBoxDetails({ box }: { box: ScannedBoxWithOwnership }) {
  const { item, boxedSet, series, valueRanges } = box.entry;
  const requireSignIn = useRequireSignIn();
  const progress = useAppSelector((state) => selectSeriesProgress(state, series.number));
  const range = selectDisplayedRange(valueRanges);

  function openCopyEditor() {
    router.push({ pathname: '/copies/new', params: { itemId: item.id, sealed: 'true' } });
  }

  return (
    <>
      <ScalePressable
        accessibilityHint="Opens the item's details"
        onPress={() => router.push(`/items/${item.id}`)}
        style={styles.summary}
      >
        <Row gap="lg">
          <ItemImage item={item} size={84} radius={RADIUS.card} />
          <Column gap="xxs" flex={1}>
            <BoxBadges box={box} />
            <AppText variant="title2" numberOfLines={2}>
              {item.name}
            </AppText>
            <Row gap="sm" isWrapping>
              <AppText variant="caption" color="textMuted">
                <AppText variant="caption" weight="bold" color="accentText">
                  {(boxedSet ?? item).number}
                </AppText>
                {` · Box ${box.boxNumber}`}
              </AppText>
              {range && (
                <ValueBadges computedAt={range.computedAt} hasSampleData={isSampleRange(range)} />
              )}
            </Row>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        {range && <ValueLine range={range} currency={range.currency} />}
      </ScalePressable>
      <Column gap="sm">
        <Row gap="sm" isWrapping>
          <AppText
            variant="bodySmall"
            weight="semibold"
            color="textSecondary"
            style={styles.seriesName}
          >
            {series.name}
          </AppText>
          {progress && (
            <AppText weight="extrabold">
              {progress.collectedCount}/{progress.checklist.length}
            </AppText>
          )}
        </Row>
        {progress && <SeriesProgressBar progress={progress} />}
      </Column>
      <Row isWrapping>
        <WishlistButton item={item} />
        <Button
          label="Checklist"
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={() => router.push(`/series/${encodeURIComponent(series.number)}`)}
        />
        <Button
          label="Add copy"
          icon="add"
          size="small"
          style={styles.button}
          onPress={() => requireSignIn(openCopyEditor)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  seriesName: { flex: 1 },
  button: { flexGrow: 1 },
});
