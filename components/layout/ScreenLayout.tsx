import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { createStyleHook, SPACING } from '@/components/theme';

import { ScreenFooter } from './ScreenFooter';
import { usePageContentStyle } from './usePageContentStyle';

interface ScreenLayoutProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  footer?: ReactNode;
  /** False gives the children the whole body, unpadded, for a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const hasFooter = Boolean(footer);
  const pageContentStyle = usePageContentStyle({ hasFooter });
  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, pageContentStyle]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {hasFooter && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.section },
}));
