import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useBuilderBlocking } from '@/hooks/useBuilderBlocking';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';

import { ReportSheet } from './ReportSheet';

export type ModerationSheet = 'menu' | 'report' | 'block';

interface ModerationSheetsProps {
  moc: MocDetail;
  openSheet: ModerationSheet | null;
  onOpenSheetChange: (sheet: ModerationSheet | null) => void;
}

export function ModerationSheets({ moc, openSheet, onOpenSheetChange }: ModerationSheetsProps) {
  const { id, title, builder } = moc;
  const requireSignIn = useRequireSignIn();
  const { blockBuilder, isSaving } = useBuilderBlocking();
  const closeSheet = () => onOpenSheetChange(null);

  async function confirmBlock() {
    await blockBuilder(builder);
    closeSheet();
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={title}
        subtitle={`by ${builder.displayName}`}
        actions={[
          {
            label: 'Report this MOC',
            description: 'Tell us if it breaks the community rules',
            icon: 'flag-outline',
            onPress: () => requireSignIn(() => onOpenSheetChange('report')),
          },
          {
            label: `Block ${builder.displayName}`,
            description: 'Hide all their MOCs from you',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => requireSignIn(() => onOpenSheetChange('block')),
          },
        ]}
      />
      <ReportSheet mocId={id} isOpen={openSheet === 'report'} onClose={closeSheet} />
      <ConfirmationSheet
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        onConfirm={confirmBlock}
        title={`Block ${builder.displayName}?`}
        message="You won't see their MOCs, and they won't be told. You can unblock them from Account."
        confirmLabel="Block"
        icon="ban-outline"
        isDestructive
        isLoading={isSaving}
      />
    </>
  );
}
