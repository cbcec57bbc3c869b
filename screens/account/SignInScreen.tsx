import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/artwork/Logo';
import { Column } from '@/components/layout/Column';
import { useBottomInset } from '@/components/layout/useBottomInset';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { SignInForm } from './SignInForm';
import { useCloseAfterSignIn } from './useCloseAfterSignIn';
import { useSignInForm } from './useSignInForm';

const HEADINGS = {
  'sign-in': { title: 'Welcome back', message: 'Sign in to add copies and publish your MOCs.' },
  'sign-up': { title: 'Start your shelf', message: 'Keep your collection safe, on every phone.' },
};
// Keeps the submit button above the keyboard while the password is typed.
const FOCUSED_FIELD_MARGIN = 140;

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const goBack = useGoBack();
  const formState = useSignInForm();
  const { title, message } = HEADINGS[formState.mode];
  useCloseAfterSignIn();

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_MARGIN}
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <Column align="center" style={styles.hero}>
          <View style={styles.close}>
            <IconButton variant="header" icon="close" label="Close" onPress={goBack} />
          </View>
          <View style={styles.logo}>
            <Logo size={84} />
          </View>
          <AppText role="heading" variant="heroTitle" color="onHeader" align="center">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="onHeaderMuted" align="center" style={styles.message}>
            {message}
          </AppText>
        </Column>
        <View style={[styles.panel, { paddingBottom: bottomInset + SPACING.xl }]}>
          <SignInForm {...formState} />
          <Column gap="lg">
            <AppText variant="bodySmall" color="textSecondary" align="center" style={styles.note}>
              The catalogue, scanner and gallery work without an account.
            </AppText>
            <Button label="Continue as guest" variant="secondary" onPress={goBack} />
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  hero: {
    paddingHorizontal: SPACING.page,
    paddingTop: 48,
    paddingBottom: SPACING.xxl + RADIUS.sheet,
    backgroundColor: colors.header,
  },
  close: { position: 'absolute', top: SPACING.md, left: SPACING.page },
  logo: {
    marginBottom: SPACING.md,
    borderRadius: RADIUS.hero,
    borderWidth: 2,
    borderColor: colors.accent,
    overflow: 'hidden',
  },
  message: { maxWidth: 250 },
  note: { alignSelf: 'center', maxWidth: 250 },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xxl,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.xxl,
    paddingHorizontal: SPACING.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
