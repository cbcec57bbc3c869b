import { router } from 'expo-router';

import { Avatar } from '@/components/primitives/Avatar';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { useSession } from '@/hooks/useSession';

export function AccountButton() {
  const { user } = useSession();
  return (
    <ScalePressable aria-label="Account" onPress={() => router.navigate('/account')}>
      <Avatar displayName={user?.displayName ?? null} isOnHeader />
    </ScalePressable>
  );
}
