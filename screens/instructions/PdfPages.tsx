import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/components/layout/useBottomInset';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { createStyleHook, SPACING, useTheme } from '@/components/theme';
import { useServices } from '@/hooks/useServices';

import { usePdfFile } from './usePdfFile';

interface PdfPagesProps {
  storageKey: string;
  onError: () => void;
}

export function PdfPages({ storageKey, onError }: PdfPagesProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const { PdfViewer } = useServices();
  const fileUri = usePdfFile(storageKey, onError);
  const [positionText, setPositionText] = useState<string | null>(null);

  return (
    <View style={[styles.viewer, { paddingBottom: bottomInset }]}>
      {positionText === null && (
        <View style={styles.loading}>
          <ActivityIndicator size="large" color={colors.primary} />
          <AppText color="textSecondary">Opening the PDF…</AppText>
        </View>
      )}
      {fileUri !== null && (
        <View style={styles.pages}>
          <PdfViewer
            fileUri={fileUri}
            onPageChange={({ pageNumber, pageCount }) =>
              setPositionText(`Page ${pageNumber} of ${pageCount}`)
            }
            onError={onError}
          />
        </View>
      )}
      {positionText !== null && (
        <View style={[styles.position, { bottom: bottomInset + SPACING.lg }]}>
          <Badge tone="scrim" size="large" label={positionText} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
  loading: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  pages: { flex: 1 },
  position: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
}));
