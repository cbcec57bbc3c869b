import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { TextButton } from '@/components/primitives/TextButton';
import { RADIUS, SIZE, SPACING, TONES, useTheme } from '@/components/theme';

const TOAST_ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TOAST_ICONS;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps) {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.springify()}
      exiting={FadeOut.duration(150)}
      style={[
        styles.toast,
        {
          // A toast without an action must not block the controls under it.
          pointerEvents: action ? 'auto' : 'none',
          backgroundColor: colors[fill],
          borderColor: colors[border],
          boxShadow: `0 6px 16px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={TOAST_ICONS[tone]} color={text} />
      <AppText variant="bodySmall" weight="bold" color={text} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <TextButton
            label={action.label}
            color="textPrimary"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
    maxWidth: '100%',
    minHeight: SIZE.toast,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  action: { maxWidth: '50%' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
