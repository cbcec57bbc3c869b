import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { saveCopies } from '@/redux/sync/saveRecords';
import {
  BOX_CONDITION_OPTIONS,
  COMPLETENESS_OPTIONS,
  WEAR_GRADES,
  WEAR_LABELS,
} from '@/utils/copyCondition';

import {
  applyConditionChanges,
  NO_CONDITION_CHANGES,
  type ConditionChanges,
} from './conditionChanges';
import { useBulkAction, type BulkSheetProps } from './useBulkAction';

interface ChangeFieldProps<Value> {
  label: string;
  detail?: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

const SEALED_OPTIONS = [
  { value: true, label: 'Sealed' },
  { value: false, label: 'Used' },
];
const WEAR_OPTIONS = WEAR_GRADES.map((wearGrade) => ({
  value: wearGrade,
  label: String(wearGrade),
}));

function ChangeField<Value>({ label, detail, options, value, onChange }: ChangeFieldProps<Value>) {
  return (
    <Field label={label} detail={detail}>
      <SegmentedControl<Value | null>
        variant="outline"
        label={label}
        options={[{ value: null, label: 'Keep' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function SetConditionSheet(props: BulkSheetProps) {
  const { copies, onClose } = props;
  const dispatch = useAppDispatch();
  const { countText, runAction, isRunning, errorMessage } = useBulkAction(props);
  const [changes, setChanges] = useState(NO_CONDITION_CHANGES);
  const updateChanges = (fields: Partial<ConditionChanges>) =>
    setChanges({ ...changes, ...fields });
  const hasUsedCopy = copies.some((copy) => !(changes.sealed ?? copy.sealed));
  const hasChanges = Object.values(changes).some((value) => value !== null);

  function saveChanges() {
    const drafts = copies.map((copy) => applyConditionChanges(copy, changes));
    runAction(() => dispatch(saveCopies(drafts)), `Updated ${countText}`);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      icon="sparkles-outline"
      title="Set condition"
      subtitle={`For ${countText}`}
      footer={
        <Button
          label="Apply"
          isDisabled={!hasChanges}
          isLoading={isRunning}
          onPress={saveChanges}
        />
      }
    >
      <ChangeField
        label="Sealed or used"
        options={SEALED_OPTIONS}
        value={changes.sealed}
        onChange={(sealed) => updateChanges({ sealed })}
      />
      {hasUsedCopy && (
        <ChangeField<number>
          label="Wear grade"
          detail={changes.wearGrade === null ? undefined : WEAR_LABELS[changes.wearGrade]}
          options={WEAR_OPTIONS}
          value={changes.wearGrade}
          onChange={(wearGrade) => updateChanges({ wearGrade })}
        />
      )}
      {copies.some(({ item }) => item.type === 'set') && (
        <ChangeField
          label="Box condition"
          options={BOX_CONDITION_OPTIONS}
          value={changes.boxCondition}
          onChange={(boxCondition) => updateChanges({ boxCondition })}
        />
      )}
      {hasUsedCopy && copies.some(({ item }) => item.type !== 'part') && (
        <ChangeField
          label="Completeness"
          options={COMPLETENESS_OPTIONS}
          value={changes.completeness}
          onChange={(completeness) => updateChanges({ completeness })}
        />
      )}
      {errorMessage && <Banner tone="danger" title={errorMessage} />}
    </Sheet>
  );
}
