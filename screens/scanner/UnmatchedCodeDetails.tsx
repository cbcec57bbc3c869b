import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/components/feedback/ToastProvider';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { scanBagCode } from '@/redux/bagCodes/scanBagCode';
import { resultDismissed } from '@/redux/slices/scanSessionSlice';
import type { ScanResult } from '@/types/scanner';

import { PanelMessage, type PanelMessageProps } from './PanelMessage';
import { SearchManuallyButton } from './SearchManuallyButton';

type UnmatchedResult = Exclude<ScanResult, { status: 'matched' }>;

const MESSAGES: Record<UnmatchedResult['status'], PanelMessageProps> = {
  checking: {
    icon: 'hourglass-outline',
    tone: 'selected',
    title: 'Checking this code…',
    message: "It isn't among the codes saved on this phone.",
  },
  unknown: {
    icon: 'help',
    tone: 'warning',
    title: 'Code not recognised',
    message: "It may be from a series that isn't in the catalogue yet.",
  },
  legacy: {
    icon: 'help',
    tone: 'warning',
    title: 'Code not recognised',
    message: "A six-digit code is from an older box. It doesn't identify the figure inside.",
  },
  unchecked: {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: "Couldn't check this code",
    message: "It isn't among the codes saved on this phone, and there's no connection.",
  },
};

export function UnmatchedCodeDetails({ status, text }: UnmatchedResult) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function copyCode() {
    await setStringAsync(text);
    showToast({ message: 'Code copied' });
  }

  return (
    <>
      <PanelMessage {...MESSAGES[status]} />
      <Row style={styles.code}>
        <Column gap="xxs" flex={1}>
          <AppText variant="overline" color="textMuted">
            Scanned code
          </AppText>
          <AppText variant="bodySmall" weight="semibold" numberOfLines={4}>
            {text}
          </AppText>
        </Column>
        <IconButton icon="copy-outline" label="Copy code" onPress={copyCode} />
      </Row>
      <SearchManuallyButton />
      {status === 'unchecked' ? (
        <Button
          label="Check again"
          variant="secondary"
          onPress={() => dispatch(scanBagCode(text))}
        />
      ) : (
        <Button
          label="Scan again"
          variant="secondary"
          onPress={() => dispatch(resultDismissed())}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  code: {
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
