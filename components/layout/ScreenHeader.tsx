import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import {
  createStyleHook,
  MaxFontScaleContext,
  RADIUS,
  REDUCED_MAX_FONT_SCALE,
  SIZE,
  SPACING,
} from '@/components/theme';
import { useGoBack } from '@/hooks/useGoBack';

interface ScreenHeaderProps {
  /** `tab` has a large title, `stack` a back button, `modal` a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  title?: string;
  subtitle?: string;
  /** Buttons at the end of the bar. */
  trailing?: ReactNode;
  /** Content under the bar, inside the header's background. */
  children?: ReactNode;
  /** Replaces the default back navigation. */
  onBack?: () => void;
  isRounded?: boolean;
  isTransparent?: boolean;
}

export function ScreenHeader({
  variant = 'stack',
  title,
  subtitle,
  trailing,
  children,
  onBack,
  isRounded = variant === 'tab' || Boolean(children),
  isTransparent = false,
}: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
      <View
        style={[
          styles.header,
          !isTransparent && styles.filled,
          isRounded && styles.rounded,
          { paddingTop: insets.top + SPACING.xs },
        ]}
      >
        <View style={styles.bar}>
          {variant !== 'tab' && (
            <IconButton
              variant="header"
              icon={variant === 'modal' ? 'close' : 'chevron-back'}
              label={variant === 'modal' ? 'Close' : 'Back'}
              onPress={onBack ?? goBack}
            />
          )}
          <View style={styles.titles}>
            {title !== undefined && (
              <AppText
                role="heading"
                variant={variant === 'tab' ? 'title1' : 'title2'}
                color="onHeader"
                numberOfLines={1}
              >
                {title}
              </AppText>
            )}
            {subtitle !== undefined && (
              <AppText variant="caption" color="onHeaderMuted" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
          </View>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {children}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.page, paddingBottom: SPACING.sm },
  filled: { backgroundColor: colors.header },
  rounded: {
    paddingBottom: SPACING.card,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: SIZE.headerBar },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
