import { useRouter } from 'expo-router';

import { useToast } from '@/components/feedback/ToastProvider';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/primitives/Button';
import { SyncFailureNotice } from '@/components/sync/SyncFailureNotice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useGoBack } from '@/hooks/useGoBack';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { Copy } from '@/types/records';

import { CopyEditorLayout } from './CopyEditorLayout';
import { DeleteCopyButton } from './DeleteCopyButton';
import { PartsCheckRow } from './PartsCheckRow';
import { SaleCard } from './SaleCard';
import { SaleSheet } from './SaleSheet';
import { useCopyForm } from './useCopyForm';

export function StoredCopyEditor({ copy }: { copy: Copy }) {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const editor = useCopyForm(copy);
  const saleSheet = useDisclosure();
  const isSold = copy.soldAt !== null;

  function closeEditor() {
    editor.allowLeaving();
    goBack();
  }

  async function saveAndClose() {
    // An unchanged copy is not written, because the write would win over another device's edit.
    if (!editor.hasChanges) {
      closeEditor();
    } else if (await editor.saveCopy()) {
      closeEditor();
      showToast({ tone: 'success', message: 'Changes saved' });
    }
  }

  /** Selling, duplicating and checking parts start from the stored copy. */
  function runAfterSaving(action: () => void) {
    requireSignIn(async () => {
      if (!editor.hasChanges || (await editor.saveCopy())) {
        action();
      }
    });
  }

  function openDuplicate() {
    editor.allowLeaving();
    router.replace({ pathname: '/copies/new', params: { duplicateOf: copy.id } });
  }

  const isBusy = editor.photoDraft.isPreparing || editor.form.isSubmitting;
  const openSaleSheet = () => runAfterSaving(saleSheet.open);
  const openPartsCheck = () => runAfterSaving(() => router.push(`/copies/${copy.id}/parts-check`));

  return (
    <CopyEditorLayout
      title="Edit copy"
      item={copy.item}
      editor={editor}
      onSave={saveAndClose}
      notices={
        <>
          <SyncFailureNotice recordType="copy" recordId={copy.id} />
          <SaleCard copy={copy} onEdit={openSaleSheet} />
        </>
      }
      partsCheck={
        copy.item.type !== 'part' &&
        !isSold && <PartsCheckRow copy={copy} onPress={openPartsCheck} />
      }
      actions={
        <Column>
          {!isSold && (
            <Button
              label="Mark as sold"
              icon="pricetag-outline"
              variant="secondary"
              isDisabled={isBusy}
              onPress={openSaleSheet}
            />
          )}
          <Button
            label="Duplicate"
            icon="copy-outline"
            variant="secondary"
            isDisabled={isBusy}
            onPress={() => runAfterSaving(openDuplicate)}
          />
          <DeleteCopyButton copy={copy} onDeleted={closeEditor} />
          {saleSheet.isOpen && (
            <SaleSheet copy={copy} onClose={saleSheet.close} onSold={closeEditor} />
          )}
        </Column>
      }
    />
  );
}
