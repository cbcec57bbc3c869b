import { ExportPartsSheet } from '@/components/exports/ExportPartsSheet';
import { Button } from '@/components/primitives/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { PartQuantity } from '@/utils/partQuantities';

interface ExportWantedListButtonProps {
  listName: string;
  rows: PartQuantity[];
}

export function ExportWantedListButton({ listName, rows }: ExportWantedListButtonProps) {
  const exportSheet = useDisclosure();
  return (
    <>
      <Button label="Export as a wanted list" icon="share-outline" onPress={exportSheet.open} />
      <ExportPartsSheet
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
        listName={listName}
        parts={rows.map(({ item, colorId, quantity }) => ({
          partItemId: item.id,
          colorId,
          quantity,
        }))}
      />
    </>
  );
}
