import { View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Column } from '@/components/layout/Column';
import { ImageViewer } from '@/components/layout/ImageViewer';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SPACING, useIsLargeText } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ColorVariant, ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatItemTitle } from '@/utils/itemLabels';
import { formatNumber } from '@/utils/numbers';

interface ItemHeroProps {
  item: ItemSummary;
  colorVariant: ColorVariant | undefined;
  ownedCount: number;
}

const OVERSCROLL_HEIGHT = 1000;

// A longer name would make the column beside the image taller than the image.
const MAX_SIDE_NAME_LENGTH = 64;

/** The column beside the image holds about ten letters of the largest style. */
function selectNameVariant(name: string) {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  if (name.length <= 18 && longestWordLength <= 9) {
    return 'heroTitle';
  }
  return name.length <= 44 && longestWordLength <= 12 ? 'title1' : 'title3';
}

export function ItemHero({ item, colorVariant, ownedCount }: ItemHeroProps) {
  const styles = useStyles();
  const viewer = useDisclosure();
  const { findColor } = useColors();
  const { imageUrl } = colorVariant ?? item;
  const imageProps = { item, imageUrl, rgb: findColor(colorVariant?.colorId ?? null)?.rgb };
  const isNameUnderImage = useIsLargeText() || item.name.length > MAX_SIDE_NAME_LENGTH;
  const nameHeading = (
    <AppText role="heading" variant={selectNameVariant(item.name)} color="onHeader" selectable>
      {item.name}
    </AppText>
  );

  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <Row gap="xl">
        <ScalePressable aria-label="View image" onPress={viewer.open} style={styles.image}>
          <ItemImage {...imageProps} size="100%" radius={RADIUS.heroArtwork} />
        </ScalePressable>
        <Column gap="sm" flex={1}>
          <AppText variant="overline" color="onHeaderMuted" selectable>
            {formatItemTitle(item)}
          </AppText>
          {!isNameUnderImage && nameHeading}
          {item.theme !== null && (
            <AppText variant="bodySmall" color="onHeaderMuted">
              {item.theme}
            </AppText>
          )}
          {ownedCount > 0 && (
            <Row style={styles.ownership}>
              <Badge
                tone="accent"
                size="large"
                icon="checkmark-circle"
                label={`You own ${formatNumber(ownedCount)}`}
              />
            </Row>
          )}
        </Column>
      </Row>
      {isNameUnderImage && nameHeading}
      <ImageViewer
        isOpen={viewer.isOpen}
        onClose={viewer.close}
        title={item.name}
        imageCount={1}
        renderImage={() => (
          <View role="img" aria-label={item.name} style={styles.viewerPage}>
            <ItemImage {...imageProps} size="100%" radius={0} />
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  hero: {
    gap: SPACING.lg,
    padding: SPACING.page,
    paddingTop: SPACING.xs,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.header,
  },
  // Keeps the header's color behind the bounce at the top of an iOS scroll view.
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  image: { width: '43%', maxWidth: 220 },
  ownership: { paddingTop: SPACING.xs },
  viewerPage: { flex: 1, justifyContent: 'center' },
}));
