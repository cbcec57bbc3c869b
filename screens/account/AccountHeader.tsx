import { router } from 'expo-router';

import { StatTiles } from '@/components/cards/StatTiles';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/primitives/AppText';
import { Avatar } from '@/components/primitives/Avatar';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { User } from '@/redux/api/generated/studshelfApi';
import { selectMocs, selectUnsoldCopies, selectWishlistEntries } from '@/redux/selectors/records';
import { formatNumber } from '@/utils/numbers';

function RecordCounts() {
  const copyCount = useAppSelector((state) => selectUnsoldCopies(state).length);
  const wishlistCount = useAppSelector((state) => selectWishlistEntries(state).length);
  const mocCount = useAppSelector((state) => selectMocs(state).length);
  const stats = [
    { label: 'Copies', value: formatNumber(copyCount) },
    { label: 'Wishlist', value: formatNumber(wishlistCount) },
    { label: 'MOCs', value: formatNumber(mocCount) },
  ];
  return <StatTiles stats={stats} isOnHeader />;
}

export function AccountHeader({ user }: { user: User | null }) {
  return (
    <ScreenHeader title="Account">
      <Column gap="lg">
        <Row gap="xl">
          <Avatar displayName={user?.displayName ?? null} size={72} isOnHeader />
          <Column gap="xxs" flex={1}>
            <AppText variant="title1" color="onHeader" numberOfLines={2}>
              {user?.displayName ?? 'Guest'}
            </AppText>
            <AppText variant="bodySmall" color="onHeaderMuted" numberOfLines={2}>
              {user?.email ?? 'Sign in to record your collection and publish your MOCs.'}
            </AppText>
          </Column>
        </Row>
        {user ? (
          <RecordCounts />
        ) : (
          <Button
            label="Sign in or sign up"
            variant="accent"
            onPress={() => router.navigate('/sign-in')}
          />
        )}
      </Column>
    </ScreenHeader>
  );
}
