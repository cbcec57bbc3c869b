import { pick } from 'es-toolkit';
import type { FormikErrors, FormikProps } from 'formik';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import type { Copy } from '@/types/records';
import { applySealedRule } from '@/utils/copyCondition';
import { createFormValidator } from '@/utils/formValidation';
import { formatNumber } from '@/utils/numbers';
import { formatPriceInput, parsePrice } from '@/utils/price';

import { priceTextSchema } from './priceTextSchema';

export const EDITABLE_FIELD_NAMES = [
  'colorId',
  'quantity',
  'sealed',
  'wearGrade',
  'boxCondition',
  'completeness',
  'missingPartsNote',
  'instructionsPresent',
  'stickersApplied',
  'yellowing',
  'isKeptBuilt',
  'purchasePrice',
  'purchaseCurrency',
  'purchaseDate',
  'location',
  'notes',
] as const;

export type EditableCopyFields = Pick<Copy, (typeof EDITABLE_FIELD_NAMES)[number]>;

/** An input holds an empty text where the copy has null, and a price as it was typed. */
export interface CopyFormValues extends EditableCopyFields {
  missingPartsNote: string;
  purchasePrice: string;
  purchaseCurrency: string;
  location: string;
}

export type CopyForm = FormikProps<CopyFormValues>;

export const COPY_LIMITS = FIELD_LIMITS.CopyInput;

function createTextSchema({ maxLength }: { maxLength: number }) {
  return z.string().max(maxLength, `Use at most ${formatNumber(maxLength)} characters`);
}

export const validateCopyForm = createFormValidator<CopyFormValues>(
  z.object({
    missingPartsNote: createTextSchema(COPY_LIMITS.missingPartsNote),
    purchasePrice: priceTextSchema,
    location: createTextSchema(COPY_LIMITS.location),
    notes: createTextSchema(COPY_LIMITS.notes),
  }),
);

const VALIDATED_FIELD_LABELS = {
  missingPartsNote: 'Missing parts',
  purchasePrice: 'Purchase price',
  location: 'Storage location',
  notes: 'Notes',
};

/** Names the invalid fields, because they may have scrolled out of view. */
export function describeInvalidFields(errors: FormikErrors<CopyFormValues>): string {
  const labels = Object.entries(VALIDATED_FIELD_LABELS)
    .filter(([name]) => name in errors)
    .map(([, label]) => `“${label}”`);
  return `Not saved. Check ${labels.join(' and ')}`;
}

export function toCopyFormValues(
  copy: EditableCopyFields,
  defaultCurrency: string,
): CopyFormValues {
  return {
    ...pick(copy, EDITABLE_FIELD_NAMES),
    missingPartsNote: copy.missingPartsNote ?? '',
    purchasePrice: formatPriceInput(copy.purchasePrice),
    purchaseCurrency: copy.purchaseCurrency ?? defaultCurrency,
    location: copy.location ?? '',
  };
}

/** The sealed rule applies only here, so that switching Sealed off again restores the form. */
export function toCopyFields(values: CopyFormValues): Partial<Copy> {
  const purchasePrice = parsePrice(values.purchasePrice);
  return applySealedRule({
    ...values,
    ...(values.completeness === 'complete' && { missingParts: [], missingPartItems: [] }),
    missingPartsNote: values.missingPartsNote.trim() || null,
    purchasePrice,
    purchaseCurrency: purchasePrice === null ? null : values.purchaseCurrency,
    location: values.location.trim() || null,
  });
}
