import { useAddedCopiesToast } from '@/hooks/useAddedCopiesToast';
import { useGoBack } from '@/hooks/useGoBack';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { COPY_DEFAULTS } from '@/redux/sync/recordDefinitions';

import { CopyEditorLayout } from './CopyEditorLayout';
import type { EditableCopyFields } from './copyForm';
import { useCopyForm } from './useCopyForm';

interface NewCopyEditorProps {
  title: string;
  item: ItemSummary;
  initialFields: Partial<EditableCopyFields>;
}

export function NewCopyEditor({ title, item, initialFields }: NewCopyEditorProps) {
  const goBack = useGoBack();
  const showAddedCopiesToast = useAddedCopiesToast();
  const editor = useCopyForm({ ...COPY_DEFAULTS, ...initialFields, item });

  async function addCopy() {
    if (await editor.saveCopy()) {
      editor.allowLeaving();
      goBack();
      showAddedCopiesToast('Copy added', [item.id]);
    }
  }

  return <CopyEditorLayout title={title} item={item} editor={editor} onSave={addCopy} />;
}
