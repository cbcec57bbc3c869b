import { router } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';

export function NotFoundScreen() {
  return (
    <ScreenLayout header={<ScreenHeader title="Not found" />}>
      <EmptyState
        icon="help"
        title="This link leads nowhere"
        message="It may be incomplete, or made for a newer version of Studshelf."
      >
        <Button label="Open the catalogue" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </ScreenLayout>
  );
}
