import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MocArtwork } from '@/components/artwork/MocArtwork';
import { Card } from '@/components/cards/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { FilePreview } from '@/components/media/FilePreview';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { RADIUS } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import type { Moc } from '@/types/records';
import { joinDetails } from '@/utils/joinDetails';
import { countPieces } from '@/utils/mocParts';
import { formatCount } from '@/utils/numbers';

export const MOC_COVER_SIZE = 104;

function VisibilityBadge({ moc }: { moc: Moc }) {
  if (moc.takenDownAt !== null) {
    return <Badge tone="danger" icon="ban-outline" label="Taken down" />;
  }
  return moc.visibility === 'published' ? (
    <Badge tone="success" icon="globe-outline" label="Published" />
  ) : (
    <Badge icon="lock-closed-outline" label="Private" />
  );
}

export const MocCard = memo(function MocCard({ moc }: { moc: Moc }) {
  const router = useRouter();
  const photos = useAppSelector((state) => selectRecordFiles(state, 'moc', moc.id, 'photo'));
  const [cover] = photos;
  const pieceCount = countPieces(moc.parts);

  return (
    <Card padding="compact" onPress={() => router.push(`/my-mocs/${moc.id}`)}>
      <Row gap="lg">
        <View style={styles.cover}>
          {cover ? <FilePreview file={cover} size="thumbnail" /> : <MocArtwork />}
        </View>
        <Column gap="sm" flex={1}>
          <Column gap="xxs">
            <AppText variant="title3" numberOfLines={2}>
              {moc.title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails([
                pieceCount > 0 ? formatCount(pieceCount, 'part') : 'No parts',
                cover ? formatCount(photos.length, 'photo') : 'No photos',
              ])}
            </AppText>
          </Column>
          <Row gap="sm" isWrapping>
            <VisibilityBadge moc={moc} />
            <SyncBadge recordType="moc" recordId={moc.id} />
          </Row>
          {moc.isVisibilityPending && (
            <AppText variant="caption" color="warningText">
              This change has not reached the gallery yet
            </AppText>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: {
    width: MOC_COVER_SIZE,
    height: MOC_COVER_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
  },
});
