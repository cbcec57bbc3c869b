import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/components/theme';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';

import { InstructionsFooter } from './InstructionsFooter';
import { MocDetailHeader } from './MocDetailHeader';
import { MocSummary } from './MocSummary';
import { PartsPreview } from './PartsPreview';
import { PhotoPager } from './PhotoPager';

interface MocDetailContentProps {
  moc: MocDetail;
  isCached: boolean;
  onRetry: () => void;
  onOpenMenu: () => void;
}

const MAX_PAGER_HEIGHT_FRACTION = 0.5;

export function MocDetailContent({ moc, isCached, onRetry, onOpenMenu }: MocDetailContentProps) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasFooter = moc.instructions.length > 0;
  const pageContentStyle = usePageContentStyle({ hasFooter });
  const [isPagerVisible, setIsPagerVisible] = useState(true);

  const pagerHeight = Math.min(width, height * MAX_PAGER_HEIGHT_FRACTION);
  const pagerScrollDistance = pagerHeight - RADIUS.hero - SIZE.headerBar - insets.top;

  return (
    <ScreenLayout isScrollable={false} footer={hasFooter && <InstructionsFooter moc={moc} />}>
      <MocDetailHeader moc={moc} isOverPhoto={isPagerVisible} onOpenMenu={onOpenMenu} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPagerVisible(nativeEvent.contentOffset.y < pagerScrollDistance)
        }
      >
        <PhotoPager moc={moc} width={width} height={pagerHeight} />
        <View style={[pageContentStyle, styles.body]}>
          <ConnectionBanner
            message="Showing a saved copy"
            hasRequestFailed={isCached}
            onRetry={onRetry}
          />
          <MocSummary moc={moc} />
          {moc.parts.length > 0 && <PartsPreview moc={moc} />}
        </View>
      </ScrollView>
    </ScreenLayout>
  );
}

const useStyles = createStyleHook((colors) => ({
  body: {
    gap: SPACING.lg,
    marginTop: -RADIUS.hero,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.background,
  },
}));
