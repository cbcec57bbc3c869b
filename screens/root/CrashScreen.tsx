import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useServices } from '@/hooks/useServices';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <ScreenLayout header={<ScreenHeader variant="tab" title="Studshelf" />}>
      <EmptyState
        icon="construct"
        title="Something went wrong"
        message="Everything that you saved is still here. Restart to carry on."
      >
        <Button label="Restart" icon="refresh" onPress={retry} />
      </EmptyState>
    </ScreenLayout>
  );
}
