import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { SIZE, SPACING } from '@/components/theme';

import { ScreenFooter } from './ScreenFooter';
import { ScreenLayout } from './ScreenLayout';
import { useBottomInset } from './useBottomInset';
import { usePageContentStyle } from './usePageContentStyle';

interface FormLayoutProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormLayout({ header, footer, children }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const hasFooter = Boolean(footer);
  const pageContentStyle = usePageContentStyle({ hasFooter });
  return (
    <ScreenLayout header={header} isScrollable={false}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SIZE.focusedFieldMargin}
        contentContainerStyle={[styles.content, pageContentStyle]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
});
