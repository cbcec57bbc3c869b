import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import type { Moc, MocDraft } from '@/types/records';
import { formatNumber } from '@/utils/numbers';

export type MocFormValues = Pick<Moc, 'title' | 'description' | 'visibility' | 'parts'>;

export const MAX_TITLE_LENGTH = FIELD_LIMITS.MocInput.title.maxLength;
export const MAX_DESCRIPTION_LENGTH = FIELD_LIMITS.MocInput.description.maxLength;
export const MAX_PART_ROW_COUNT = FIELD_LIMITS.MocInput.parts.maxItems;
export const MAX_PART_QUANTITY = FIELD_LIMITS.MocPartInput.quantity.maximum;

const describeLimit = (maxLength: number) => `Use at most ${formatNumber(maxLength)} characters.`;

export const mocFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give your MOC a title.')
    .max(MAX_TITLE_LENGTH, describeLimit(MAX_TITLE_LENGTH)),
  description: z.string().max(MAX_DESCRIPTION_LENGTH, describeLimit(MAX_DESCRIPTION_LENGTH)),
});

export function toFormValues(moc: Moc | undefined): MocFormValues {
  const { title = '', description = '', visibility = 'private', parts = [] } = moc ?? {};
  return { title, description, visibility, parts };
}

/**
 * Applies only the fields that the user changed to the current `moc`. Otherwise a form that was
 * open while another device unpublished the MOC would publish it again.
 */
export function toMocDraft(
  moc: Moc | undefined,
  values: MocFormValues,
  initialValues: MocFormValues,
): MocDraft {
  const changedValues = pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
  const draft = { ...(moc ?? initialValues), ...changedValues };
  return { ...draft, title: draft.title.trim() };
}
