import { Card } from '@/components/cards/Card';
import { Field } from '@/components/forms/Field';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { TextField } from '@/components/forms/TextField';
import { Divider } from '@/components/layout/Divider';
import { SectionHeader } from '@/components/layout/SectionHeader';
import type { ItemType } from '@/redux/api/generated/studshelfApi';
import {
  BOX_CONDITION_OPTIONS,
  COMPLETENESS_OPTIONS,
  NOT_RECORDED_LABEL,
} from '@/utils/copyCondition';
import { getTextFieldProps } from '@/utils/formValidation';

import type { CopyForm } from './copyForm';
import { WearGradePicker } from './WearGradePicker';

interface ConditionSectionProps {
  form: CopyForm;
  itemType: ItemType;
}

export function ConditionSection({ form, itemType }: ConditionSectionProps) {
  const { values, initialValues, errors, setFieldValue } = form;
  const isLot = itemType === 'part';
  const hasCompleteness = !isLot && !values.sealed;
  const hasMissingPartsNote =
    errors.missingPartsNote !== undefined ||
    (hasCompleteness &&
      (values.completeness === 'incomplete' || initialValues.missingPartsNote !== ''));

  return (
    <>
      <SectionHeader title="Condition" />
      <Card>
        <SwitchRow
          label="Sealed"
          description={isLot ? 'New, never used' : 'Never opened, seals intact'}
          value={values.sealed}
          onChange={(sealed) => setFieldValue('sealed', sealed)}
        />
        {!(isLot && values.sealed) && <Divider />}
        {!values.sealed && (
          <Field
            label="Wear grade"
            detail={values.wearGrade === null ? NOT_RECORDED_LABEL : undefined}
          >
            <WearGradePicker
              value={values.wearGrade}
              onChange={(wearGrade) => setFieldValue('wearGrade', wearGrade)}
            />
          </Field>
        )}
        {!isLot && (
          <Field
            label="Box condition"
            detail={values.boxCondition === null ? NOT_RECORDED_LABEL : undefined}
          >
            <SegmentedControl
              label="Box condition"
              variant="outline"
              options={BOX_CONDITION_OPTIONS}
              value={values.boxCondition}
              onChange={(boxCondition) => setFieldValue('boxCondition', boxCondition)}
            />
          </Field>
        )}
        {hasCompleteness && (
          <Field label="Completeness">
            <SegmentedControl
              label="Completeness"
              variant="outline"
              options={COMPLETENESS_OPTIONS}
              value={values.completeness}
              onChange={(completeness) => setFieldValue('completeness', completeness)}
            />
          </Field>
        )}
        {hasMissingPartsNote && (
          <TextField
            label="Missing parts"
            placeholder="1 green leaf, 1 quiver"
            {...getTextFieldProps(form, 'missingPartsNote')}
          />
        )}
      </Card>
    </>
  );
}
