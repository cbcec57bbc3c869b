import { isEqual, pickBy } from 'es-toolkit';
import { useFormik } from 'formik';
import { useEffect, useMemo } from 'react';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useFileDraft } from '@/hooks/useFileDraft';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { saveCopies } from '@/redux/sync/saveRecords';
import type { CopyDraft } from '@/types/records';

import {
  describeInvalidFields,
  toCopyFields,
  toCopyFormValues,
  validateCopyForm,
  type CopyFormValues,
  type EditableCopyFields,
} from './copyForm';

/** `copy` is the stored copy, or the starting values of a new one. */
export function useCopyForm(copy: CopyDraft & EditableCopyFields) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const displayCurrency = useDisplayCurrency();
  const photoDraft = useFileDraft({ ownerType: 'copy', ownerId: copy.id, mediaRole: 'photo' });
  const storedValues = useMemo(
    () => toCopyFormValues(copy, displayCurrency),
    [copy, displayCurrency],
  );

  const form = useFormik<CopyFormValues>({
    initialValues: storedValues,
    validate: validateCopyForm,
    onSubmit: saveValues,
  });
  const { dirty, initialValues, resetForm } = form;
  const hasChanges = dirty || photoDraft.isDirty;
  const guard = useUnsavedChangesGuard(hasChanges);

  // A parts check or another device can change the copy while the editor is open.
  useEffect(() => {
    if (!dirty && !isEqual(storedValues, initialValues)) {
      resetForm({ values: storedValues });
    }
  }, [dirty, storedValues, initialValues, resetForm]);

  /** Writes only the edited fields over the stored ones, which may be newer than the form. */
  async function saveValues(values: CopyFormValues): Promise<boolean> {
    const editedValues = pickBy(values, (value, name) => value !== initialValues[name]);
    const draft = { ...copy, ...toCopyFields({ ...storedValues, ...editedValues }) };
    try {
      await dispatch(saveCopies([draft], { fileChanges: [photoDraft.changes] }));
      resetForm({ values });
      return true;
    } catch {
      showToast(SAVE_FAILED_TOAST);
      return false;
    }
  }

  /** Resolves with false, having told the user why, if nothing was saved. */
  async function saveCopy(): Promise<boolean> {
    const isSaved: boolean | undefined = await form.submitForm();
    if (isSaved === undefined) {
      showToast({ tone: 'warning', message: describeInvalidFields(await form.validateForm()) });
    }
    return isSaved === true;
  }

  return { form, photoDraft, hasChanges, saveCopy, ...guard };
}

export type CopyEditorState = ReturnType<typeof useCopyForm>;
