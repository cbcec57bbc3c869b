import { router } from 'expo-router';

import { IconButton } from '@/components/primitives/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

interface CollectionMenuButtonProps {
  /** Omitted when there is nothing to select. */
  onStartSelection: (() => void) | undefined;
}

const NAVIGATION_ACTIONS: SheetAction[] = [
  {
    label: 'Missing parts',
    description: 'Everything your sets still need',
    icon: 'extension-puzzle-outline',
    onPress: () => router.push('/missing-parts'),
  },
  {
    label: 'Import',
    description: 'From another app or a spreadsheet',
    icon: 'download-outline',
    onPress: () => router.push('/import'),
  },
  {
    label: 'Export',
    description: 'A spreadsheet, or a report for your insurer',
    icon: 'share-outline',
    onPress: () => router.push('/export'),
  },
];

export function CollectionMenuButton({ onStartSelection }: CollectionMenuButtonProps) {
  const menu = useDisclosure();
  const selectionActions: SheetAction[] = onStartSelection
    ? [
        {
          label: 'Select copies',
          description: 'Edit, move or delete several at once',
          icon: 'checkmark-circle-outline',
          onPress: onStartSelection,
        },
      ]
    : [];
  return (
    <>
      <IconButton variant="header" icon="ellipsis-horizontal" label="More" onPress={menu.open} />
      <ActionSheet
        title="Your collection"
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[...selectionActions, ...NAVIGATION_ACTIONS]}
      />
    </>
  );
}
