import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useSession } from '@/hooks/useSession';

import { BlockedBuilderList } from './BlockedBuilderList';

export function BlockedBuildersScreen() {
  const { isSignedIn } = useSession();
  return (
    <ScreenLayout header={<ScreenHeader title="Blocked builders" />}>
      {isSignedIn ? (
        <BlockedBuilderList />
      ) : (
        <SignInInvitation
          title="Choose whose MOCs you see"
          message="Sign in to block and unblock builders."
        />
      )}
    </ScreenLayout>
  );
}
