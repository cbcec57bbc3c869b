import { useFormik } from 'formik';
import { z } from 'zod';

import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { Field } from '@/components/forms/Field';
import { OptionTile } from '@/components/forms/OptionTile';
import { TextField } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import { useReportMocMutation, type AbuseReportRequest } from '@/redux/api/generated/studshelfApi';
import { createFormValidator, getFieldError, getTextFieldProps } from '@/utils/formValidation';

interface ReportSheetProps {
  mocId: string;
  isOpen: boolean;
  onClose: () => void;
}

interface ReportValues {
  reason: AbuseReportRequest['reason'] | null;
  details: string;
}

const MAX_DETAILS_LENGTH = FIELD_LIMITS.AbuseReportRequest.details.maxLength;

const REASONS = [
  { value: 'inappropriate', label: 'Offensive or inappropriate' },
  { value: 'copyright', label: "Someone else's design or photos" },
  { value: 'spam', label: 'Spam or a scam' },
  { value: 'other', label: 'Something else' },
] as const;

const reportSchema = z.object({
  reason: z.enum(
    REASONS.map(({ value }) => value),
    'Choose a reason',
  ),
  details: z.string().max(MAX_DETAILS_LENGTH, 'This is too long'),
});

/** The form outlives the sheet, so closing it by accident loses no text. */
export function ReportSheet({ mocId, isOpen, onClose }: ReportSheetProps) {
  const showToast = useToast();
  const [reportMoc, { error }] = useReportMocMutation();
  const form = useFormik<ReportValues>({
    initialValues: { reason: null, details: '' },
    validate: createFormValidator(reportSchema),
    onSubmit: async (values, { resetForm }) => {
      const result = await reportMoc({ id: mocId, abuseReportRequest: reportSchema.parse(values) });
      if (!result.error) {
        resetForm();
        onClose();
        showToast({ tone: 'success', message: "Thank you. We'll review this MOC." });
      }
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Report this MOC"
      subtitle="The builder is not told who reported it"
      icon="flag-outline"
      footer={
        <>
          {error && <Banner tone="danger" title={getErrorMessage(error)} />}
          <Button label="Send report" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Field label="What is wrong with it?" error={getFieldError(form, 'reason')}>
        <Column role="radiogroup" gap="sm">
          {REASONS.map(({ value, label }) => (
            <OptionTile
              key={value}
              label={label}
              isSelected={form.values.reason === value}
              onPress={() => form.setFieldValue('reason', value)}
            />
          ))}
        </Column>
      </Field>
      <TextField
        label="Details (optional)"
        multiline
        characterLimit={MAX_DETAILS_LENGTH}
        {...getTextFieldProps(form, 'details')}
      />
    </Sheet>
  );
}
