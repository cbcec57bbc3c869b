import type { ReactNode } from 'react';

import { ItemImage } from '@/components/artwork/ItemImage';
import { FormLayout } from '@/components/layout/FormLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PhotoStrip } from '@/components/media/PhotoStrip';
import { Button } from '@/components/primitives/Button';
import { DiscardChangesSheet } from '@/components/sheets/DiscardChangesSheet';
import { SIZE } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';

import { ConditionSection } from './ConditionSection';
import { ConditionSwitches } from './ConditionSwitches';
import { LotSection } from './LotSection';
import { PurchaseSection } from './PurchaseSection';
import type { CopyEditorState } from './useCopyForm';

interface CopyEditorLayoutProps {
  title: string;
  item: ItemSummary;
  editor: CopyEditorState;
  onSave: () => void;
  /** Above the form. */
  notices?: ReactNode;
  /** Under the condition card of an opened copy. */
  partsCheck?: ReactNode;
  /** Under the form. */
  actions?: ReactNode;
}

export function CopyEditorLayout({
  title,
  item,
  editor,
  onSave,
  notices,
  partsCheck,
  actions,
}: CopyEditorLayoutProps) {
  const { form, photoDraft, discardSheetProps } = editor;
  const requireSignIn = useRequireSignIn();
  const color = useColors().findColor(form.values.colorId);

  return (
    <FormLayout
      header={
        <ScreenHeader
          variant="modal"
          title={title}
          subtitle={joinDetails([formatItemNumber(item), item.name])}
          trailing={<ItemImage item={item} rgb={color?.rgb} size={SIZE.touchTarget} />}
        />
      }
      footer={
        <Button
          label="Save"
          isLoading={form.isSubmitting}
          isDisabled={photoDraft.isPreparing}
          onPress={() => requireSignIn(onSave)}
        />
      }
    >
      {notices}
      {item.type === 'part' && <LotSection form={form} itemId={item.id} />}
      <PhotoStrip draft={photoDraft} />
      <ConditionSection form={form} itemType={item.type} />
      {!form.values.sealed && (
        <>
          {partsCheck}
          <ConditionSwitches form={form} itemType={item.type} />
        </>
      )}
      <PurchaseSection form={form} />
      {actions}
      <DiscardChangesSheet {...discardSheetProps} />
    </FormLayout>
  );
}
