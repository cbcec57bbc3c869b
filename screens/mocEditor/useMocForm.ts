import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { useMemo, useState } from 'react';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppStore } from '@/hooks/useAppStore';
import { useFileDraft } from '@/hooks/useFileDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { selectMocById } from '@/redux/selectors/records';
import { selectSyncStatus } from '@/redux/selectors/syncStatus';
import { deleteMocs, saveMoc } from '@/redux/sync/saveRecords';
import { synchronize } from '@/redux/sync/synchronize';
import type { Moc } from '@/types/records';
import { createFormValidator } from '@/utils/formValidation';

import { getMocContent, mocFormSchema, toMocDraft, type MocFormValues } from './mocFormValues';
import { usePartsEditor } from './parts/usePartsEditor';

const validateMocForm = createFormValidator<MocFormValues>(mocFormSchema);

/** `initialMoc` fills the form; `moc` is the same record as the store has it now. */
export function useMocForm(initialMoc: Moc | undefined, moc: Moc | undefined) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const goBack = useGoBack();
  const initialContent = useMemo(() => getMocContent(initialMoc), [initialMoc]);
  // Formik deep-clones its initial values on every render, so the parts are kept outside it.
  const { parts: initialParts, ...initialValues } = initialContent;
  const [parts, setParts] = useState(initialParts);
  const arePartsDirty = useMemo(() => !isEqual(parts, initialParts), [parts, initialParts]);
  const partsEditor = usePartsEditor(parts, setParts);
  const form = useFormik({ initialValues, validate: validateMocForm, onSubmit: save });
  const owner = { ownerType: 'moc', ownerId: moc?.id } as const;
  const photoDraft = useFileDraft({ ...owner, mediaRole: 'photo' });
  const instructionDraft = useFileDraft({ ...owner, mediaRole: 'instruction' });
  const isDirty = form.dirty || arePartsDirty || photoDraft.isDirty || instructionDraft.isDirty;
  const { allowLeaving, discardSheetProps } = useUnsavedChangesGuard(isDirty);

  /** Says "published" or "removed" only after the server has confirmed it. */
  async function announceVisibility(mocId: string) {
    await dispatch(synchronize());
    const state = store.getState();
    const syncedMoc = selectMocById(state, mocId);
    if (!syncedMoc) {
      return;
    }
    if (!syncedMoc.isVisibilityPending) {
      const action = { label: 'View', onPress: () => router.push(`/mocs/${mocId}`) };
      showToast(
        syncedMoc.visibility === 'published'
          ? { message: 'Published to the gallery', action }
          : { message: 'Removed from the gallery' },
      );
    } else if (selectSyncStatus(state, 'moc', mocId) === 'failed') {
      showToast({
        tone: 'danger',
        message: "The gallery wasn't updated. Open the MOC to see why.",
      });
    } else {
      showToast({
        tone: 'warning',
        message: 'Saved. The gallery will update after the next sync.',
      });
    }
  }

  async function save(values: MocFormValues) {
    if (values.visibility === 'published' && photoDraft.files.length === 0) {
      showToast({ tone: 'warning', message: 'Add a photo, or turn publishing off.' });
      return;
    }
    try {
      const fileChanges = [photoDraft.changes, instructionDraft.changes];
      const draft = toMocDraft(moc, { ...values, parts }, initialContent);
      const savedMoc = await dispatch(saveMoc(draft, { fileChanges }));
      showToast({ message: 'MOC saved' });
      allowLeaving();
      goBack();
      if (savedMoc.isVisibilityPending) {
        void announceVisibility(savedMoc.id);
      }
    } catch {
      showToast(SAVE_FAILED_TOAST);
    }
  }

  /** The fields with errors are at the top, which may be scrolled out of view. */
  async function submit() {
    const errors = await form.validateForm();
    if (errors.title ?? errors.description) {
      showToast({ tone: 'warning', message: 'Check the title and description.' });
    }
    await form.submitForm();
  }

  async function deleteMoc(mocId: string) {
    try {
      await dispatch(deleteMocs([mocId]));
      showToast({ message: 'MOC deleted' });
      allowLeaving();
      // The previous screen may be the deleted MOC's own page.
      router.dismissTo('/mocs');
    } catch {
      showToast(SAVE_FAILED_TOAST);
    }
  }

  return { form, partsEditor, photoDraft, instructionDraft, discardSheetProps, submit, deleteMoc };
}
