import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Card } from '@/components/cards/Card';
import { SeriesProgressBar } from '@/components/feedback/SeriesProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import type { SeriesProgress } from '@/types/scanner';

import { describeSeries } from './describeSeries';

const PREVIEW_COUNT = 5;

export function SeriesCard({ progress }: { progress: SeriesProgress }) {
  const { series, checklist, collectedCount } = progress;
  return (
    <Card
      accessibilityLabel={`${series.name}, ${collectedCount} of ${checklist.length} collected`}
      onPress={() => router.push(`/series/${encodeURIComponent(series.number)}`)}
    >
      <Row>
        <Column gap="xxs" flex={1}>
          <AppText variant="title3">{series.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {describeSeries(progress)}
          </AppText>
        </Column>
        {collectedCount === checklist.length ? (
          <Badge label="Complete" tone="success" icon="checkmark" />
        ) : (
          <AppText variant="title3" weight="extrabold">
            {collectedCount}/{checklist.length}
          </AppText>
        )}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      <Row gap="sm">
        {checklist.slice(0, PREVIEW_COUNT).map(({ entry }) => (
          <View key={entry.item.id} style={styles.preview}>
            <ItemImage item={entry.item} size="100%" />
          </View>
        ))}
      </Row>
      <SeriesProgressBar progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, maxWidth: `${100 / PREVIEW_COUNT}%` } });
