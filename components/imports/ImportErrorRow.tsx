import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/cards/ListRow';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { SPACING } from '@/components/theme';
import type { ImportRowError } from '@/types/imports';
import { getSuggestedFix } from '@/utils/importPlan';

import { getRowErrorTitle, hasUncertainItem, ROW_ERROR_TEXTS } from './rowErrorTexts';

interface ImportErrorRowProps {
  rowError: ImportRowError;
  isSkipped: boolean;
  onFix: () => void;
}

export function ImportErrorRow({ rowError, isSkipped, onFix }: ImportErrorRowProps) {
  const { reason, action } = ROW_ERROR_TEXTS[rowError.code];
  const title = getRowErrorTitle(rowError);
  const suggestedItem = hasUncertainItem(rowError) ? getSuggestedFix(rowError)?.item : undefined;
  const actionLabel = suggestedItem ? 'Choose' : action;
  return (
    <ListRow
      title={title}
      icon={isSkipped ? 'remove-circle-outline' : 'alert-circle-outline'}
      tone={isSkipped ? 'neutral' : 'warning'}
      subtitle={
        <>
          <AppText variant="caption" color={isSkipped ? 'textMuted' : 'warningText'}>
            Row {rowError.lineNumber} · {reason}
          </AppText>
          {suggestedItem && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              Suggested: {suggestedItem.name}
            </AppText>
          )}
        </>
      }
      trailing={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${title}`}
          variant="secondary"
          size="small"
          style={styles.button}
          onPress={onFix}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 80, marginVertical: SPACING.md } });
