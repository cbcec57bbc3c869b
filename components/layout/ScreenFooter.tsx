import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, SPACING } from '@/components/theme';

import { useBottomInset } from './useBottomInset';

interface ScreenFooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

export function ScreenFooter({ children, onLayout }: ScreenFooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.section;
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.section,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
