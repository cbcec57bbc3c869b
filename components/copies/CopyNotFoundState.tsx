import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/primitives/Button';

import { RecordsPlaceholder } from './RecordsPlaceholder';

export function CopyNotFoundState() {
  const router = useRouter();
  return (
    <RecordsPlaceholder>
      <EmptyState
        icon="help"
        title="This copy isn't in your collection"
        message="It may have been deleted on another device."
      >
        <Button label="Open your collection" onPress={() => router.dismissTo('/collection')} />
      </EmptyState>
    </RecordsPlaceholder>
  );
}
