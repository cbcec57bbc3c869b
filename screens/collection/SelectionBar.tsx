import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { useHardwareBackPress } from '@/hooks/useHardwareBackPress';
import type { Copy } from '@/types/records';
import { formatNumber } from '@/utils/numbers';

import { DeleteCopiesSheet } from './DeleteCopiesSheet';
import { MoveCopiesSheet } from './MoveCopiesSheet';
import { SetConditionSheet } from './SetConditionSheet';

interface SelectionBarProps {
  visibleCopies: Copy[];
  selectedIds: ReadonlySet<string>;
  onToggleCopies: (copyIds: string[]) => void;
  onClose: () => void;
}

function BackPressHandler({ onPress }: { onPress: () => void }) {
  useHardwareBackPress(onPress);
  return null;
}

export function SelectionBar({
  visibleCopies,
  selectedIds,
  onToggleCopies,
  onClose,
}: SelectionBarProps) {
  const [openSheet, setOpenSheet] = useState<'condition' | 'move' | 'delete' | null>(null);
  const isFocused = useIsFocused();
  // An action never reaches a selected copy that the filter has since hidden.
  const copies = visibleCopies.filter(({ id }) => selectedIds.has(id));
  const isNoneSelected = copies.length === 0;
  const areAllSelected = !isNoneSelected && copies.length === visibleCopies.length;
  const sheetProps = { copies, onClose: () => setOpenSheet(null), onDone: onClose };
  const buttonProps = { size: 'small', isDisabled: isNoneSelected } as const;

  return (
    <>
      {isFocused && <BackPressHandler onPress={onClose} />}
      <Row gap="xl" isWrapping>
        <AppText variant="title3" aria-live="polite" style={styles.count}>
          {formatNumber(copies.length)} selected
        </AppText>
        <TextButton
          label={areAllSelected ? 'Select none' : 'Select all'}
          onPress={() => onToggleCopies(visibleCopies.map(({ id }) => id))}
        />
        <TextButton label="Done" onPress={onClose} />
      </Row>
      <Row isWrapping>
        <Button
          {...buttonProps}
          style={styles.action}
          variant="secondary"
          icon="sparkles-outline"
          label="Condition"
          accessibilityLabel="Set condition"
          onPress={() => setOpenSheet('condition')}
        />
        <Button
          {...buttonProps}
          style={styles.action}
          variant="secondary"
          icon="location-outline"
          label="Move"
          onPress={() => setOpenSheet('move')}
        />
        <Button
          {...buttonProps}
          style={styles.action}
          variant="danger"
          icon="trash-outline"
          label="Delete"
          onPress={() => setOpenSheet('delete')}
        />
      </Row>
      {openSheet === 'condition' && <SetConditionSheet {...sheetProps} />}
      {openSheet === 'move' && <MoveCopiesSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteCopiesSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1 },
  action: { flexGrow: 1 },
});
