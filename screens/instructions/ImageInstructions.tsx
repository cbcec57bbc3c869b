import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ZoomablePager } from '@/components/layout/ZoomablePager';
import { MediaImage } from '@/components/media/MediaImage';
import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';

interface ImageInstructionsProps {
  storageKeys: string[];
  isOwn: boolean;
}

export function ImageInstructions({ storageKeys, isOwn }: ImageInstructionsProps) {
  const [pageIndex, setPageIndex] = useState(0);
  // The pager keeps its own position, so a button press mounts it again on the new page.
  const [pagerKey, setPagerKey] = useState(0);
  const pageCount = storageKeys.length;
  const describePage = (index: number) => `Page ${index + 1} of ${pageCount}`;

  function showPage(index: number) {
    setPageIndex(index);
    setPagerKey(pagerKey + 1);
  }

  function renderPage(index: number) {
    const storageKey = storageKeys[index];
    return (
      storageKey !== undefined && (
        <MediaImage
          storageKey={storageKey}
          size="full"
          isOwn={isOwn}
          contentFit="contain"
          accessibilityLabel={describePage(index)}
          style={StyleSheet.absoluteFill}
        />
      )
    );
  }

  return (
    <>
      <ZoomablePager
        key={pagerKey}
        imageCount={pageCount}
        initialIndex={pageIndex}
        renderImage={renderPage}
        onIndexChange={setPageIndex}
      />
      <ScreenFooter>
        <Row gap="xl">
          <IconButton
            icon="chevron-back"
            label="Previous page"
            variant="secondary"
            size="large"
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
          />
          <Column flex={1}>
            <AppText weight="bold" align="center" aria-live="polite">
              {describePage(pageIndex)}
            </AppText>
            <ProgressBar label="Progress" fraction={(pageIndex + 1) / pageCount} />
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Next page"
            variant="primary"
            size="large"
            isDisabled={pageIndex >= pageCount - 1}
            onPress={() => showPage(pageIndex + 1)}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
