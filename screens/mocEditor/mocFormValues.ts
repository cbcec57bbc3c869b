import { isEqual, pickBy } from 'es-toolkit';
import { z } from 'zod';

import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import type { Moc, MocDraft } from '@/types/records';
import { formatNumber } from '@/utils/numbers';

export type MocFormValues = Pick<Moc, 'title' | 'description' | 'visibility'>;

type MocContent = MocFormValues & Pick<Moc, 'parts'>;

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

export function getMocContent(moc: Moc | undefined): MocContent {
  const { title = '', description = '', visibility = 'private', parts = [] } = moc ?? {};
  return { title, description, visibility, parts };
}

/**
 * Applies only the fields that the user changed to the current `moc`. Otherwise a form that was
 * open while another device unpublished the MOC would publish it again.
 */
export function toMocDraft(
  moc: Moc | undefined,
  content: MocContent,
  initialContent: MocContent,
): MocDraft {
  const changedValues = pickBy(content, (value, name) => !isEqual(value, initialContent[name]));
  const draft = { ...(moc ?? initialContent), ...changedValues };
  return { ...draft, title: draft.title.trim() };
}
