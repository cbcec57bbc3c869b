import { useRouter } from 'expo-router';

import { AccountButton } from '@/components/account/AccountButton';
import { SignInInvitation } from '@/components/account/SignInInvitation';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSession } from '@/hooks/useSession';
import { selectMocs } from '@/redux/selectors/records';
import type { Moc } from '@/types/records';
import { joinDetails } from '@/utils/joinDetails';
import { formatNumber } from '@/utils/numbers';

import { MocList } from './MocList';

function describeMocs(mocs: Moc[]): string {
  const publishedCount = mocs.filter(({ visibility }) => visibility === 'published').length;
  const privateCount = mocs.length - publishedCount;
  return mocs.length === 0
    ? 'Your own designs'
    : joinDetails([
        `${formatNumber(publishedCount)} published`,
        `${formatNumber(privateCount)} private`,
      ]);
}

export function MyMocsScreen() {
  const router = useRouter();
  const { isSignedIn } = useSession();
  const requireSignIn = useRequireSignIn();
  const mocs = useAppSelector(selectMocs);

  return (
    <ScreenLayout
      isScrollable={!isSignedIn}
      header={
        <ScreenHeader
          variant="tab"
          title="My MOCs"
          subtitle={describeMocs(mocs)}
          trailing={<AccountButton />}
        >
          <Button
            label="New MOC"
            icon="add"
            variant="accent"
            onPress={() => requireSignIn(() => router.push('/my-mocs/new'))}
          />
        </ScreenHeader>
      }
    >
      {isSignedIn ? (
        <MocList mocs={mocs} />
      ) : (
        <SignInInvitation
          icon="construct"
          title="Keep your own designs here"
          message="Sign in to store photos, parts lists and instructions, and to publish them."
        />
      )}
    </ScreenLayout>
  );
}
