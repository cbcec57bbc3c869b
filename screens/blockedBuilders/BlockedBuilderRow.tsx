import { ListRow } from '@/components/cards/ListRow';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { useBuilderBlocking } from '@/hooks/useBuilderBlocking';
import type { BlockedUser } from '@/redux/api/generated/studshelfApi';
import { formatDate } from '@/utils/dates';

export function BlockedBuilderRow({ builder }: { builder: BlockedUser }) {
  const { unblockBuilder, isSaving } = useBuilderBlocking();
  return (
    <ListRow
      title={builder.displayName}
      subtitle={`Blocked on ${formatDate(builder.blockedAt)}`}
      leading={<Avatar displayName={builder.displayName} />}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${builder.displayName}`}
          variant="secondary"
          size="small"
          isLoading={isSaving}
          onPress={() => unblockBuilder(builder)}
        />
      }
    />
  );
}
