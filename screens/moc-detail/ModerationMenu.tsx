import { IconButton } from '@/components/primitives/IconButton';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useBuilderBlocking } from '@/hooks/useBuilderBlocking';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import type { MocDetail } from '@/redux/api/generated/studshelfApi';

import { ReportSheet } from './ReportSheet';

export function ModerationMenu({ moc }: { moc: MocDetail }) {
  const { id, title, builder } = moc;
  const requireSignIn = useRequireSignIn();
  const menu = useDisclosure();
  const report = useDisclosure();
  const blockConfirmation = useDisclosure();
  const { blockBuilder, isSaving } = useBuilderBlocking();

  async function confirmBlock() {
    await blockBuilder(builder);
    blockConfirmation.close();
  }

  return (
    <>
      <IconButton variant="header" icon="ellipsis-horizontal" label="More" onPress={menu.open} />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={title}
        subtitle={`by ${builder.displayName}`}
        actions={[
          {
            label: 'Report this MOC',
            description: 'Tell us if it breaks the community rules',
            icon: 'flag-outline',
            onPress: () => requireSignIn(report.open),
          },
          {
            label: `Block ${builder.displayName}`,
            description: 'Hide all their MOCs from you',
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => requireSignIn(blockConfirmation.open),
          },
        ]}
      />
      <ReportSheet mocId={id} isOpen={report.isOpen} onClose={report.close} />
      <ConfirmationSheet
        isOpen={blockConfirmation.isOpen}
        onClose={blockConfirmation.close}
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
