import { router } from 'expo-router';

import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { useSession } from '@/hooks/useSession';

import { AccountHeader } from './AccountHeader';
import { AppearanceRow } from './AppearanceRow';
import { CurrencyRow } from './CurrencyRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayNameRow } from './DisplayNameRow';
import { SignOutRow } from './SignOutRow';
import { SyncRow } from './SyncRow';

export function AccountScreen() {
  const { user } = useSession();

  return (
    <ScreenLayout header={<AccountHeader user={user} />}>
      <SectionHeader variant="overline" title="Preferences" />
      <ListCard>
        {user && <DisplayNameRow displayName={user.displayName} />}
        <CurrencyRow />
        <AppearanceRow />
      </ListCard>
      {user && (
        <>
          <SectionHeader variant="overline" title="Your data" />
          <ListCard>
            <SyncRow />
            <ListRow
              icon="download-outline"
              title="Import collection"
              onPress={() => router.navigate('/import')}
            />
            <ListRow
              icon="share-outline"
              title="Export collection"
              onPress={() => router.navigate('/export')}
            />
          </ListCard>
          <SectionHeader variant="overline" title="Privacy and security" />
          <ListCard>
            <ListRow
              icon="lock-closed-outline"
              title="Password"
              onPress={() => router.navigate('/account/password')}
            />
            <ListRow
              icon="ban-outline"
              title="Blocked builders"
              onPress={() => router.navigate('/account/blocked-builders')}
            />
          </ListCard>
        </>
      )}
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          title="About Studshelf"
          onPress={() => router.navigate('/account/about')}
        />
        {user && <SignOutRow />}
        {user && <DeleteAccountRow />}
      </ListCard>
    </ScreenLayout>
  );
}
