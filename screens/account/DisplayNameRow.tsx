import { ListRow } from '@/components/cards/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import { DisplayNameForm } from './DisplayNameForm';

export function DisplayNameRow({ displayName }: { displayName: string }) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon="person-outline"
        title="Display name"
        value={displayName}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title="Change your name">
        <DisplayNameForm displayName={displayName} onSaved={sheet.close} />
      </Sheet>
    </>
  );
}
