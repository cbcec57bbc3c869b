import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import type { MocDetailRequest } from '@/hooks/useMocDetail';

interface MocRequestStateProps {
  title: string;
  request: MocDetailRequest;
  skeleton: ReactNode;
}

/** The screen that stands in for a MOC that is loading, failed to load or is not available. */
export function MocRequestState({ title, request, skeleton }: MocRequestStateProps) {
  function renderContent() {
    if (request.isUnavailable) {
      return (
        <EmptyState
          icon="eye-off-outline"
          title="This MOC is not available"
          message="Its builder may have made it private or deleted it."
        >
          <Button label="Browse the gallery" onPress={() => router.dismissTo('/gallery')} />
        </EmptyState>
      );
    }
    return request.isError ? <LoadErrorState onRetry={request.refetch} /> : skeleton;
  }
  return <ScreenLayout header={<ScreenHeader title={title} />}>{renderContent()}</ScreenLayout>;
}
