import { ListCard } from '@/components/cards/ListCard';
import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { AppText } from '@/components/primitives/AppText';
import { SIZE } from '@/components/theme';
import { galleryApi } from '@/redux/api/galleryApi';
import { getCachedAt } from '@/redux/api/getCachedAt';

import { BlockedBuilderRow } from './BlockedBuilderRow';

export function BlockedBuilderList() {
  const { data, isError, refetch } = galleryApi.useListBlockedUsersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });

  if (!data) {
    return isError ? (
      <LoadErrorState onRetry={refetch} />
    ) : (
      <ListSkeleton rowCount={3} imageSize={SIZE.touchTarget} />
    );
  }
  return (
    <>
      <ConnectionBanner
        message="Showing your saved list"
        hasRequestFailed={isError || getCachedAt(data) !== null}
        onRetry={refetch}
      />
      {data.items.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="No blocked builders"
          message="To hide a builder's MOCs, open one of them and choose Block from its menu."
        />
      ) : (
        <>
          <AppText variant="bodySmall" color="textSecondary">
            Their MOCs are hidden from you. They are not told.
          </AppText>
          <ListCard>
            {data.items.map((builder) => (
              <BlockedBuilderRow key={builder.id} builder={builder} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
