import { Button } from '@/components/primitives/Button';

import { EmptyState } from './EmptyState';

interface LoadErrorStateProps {
  onRetry: () => void;
  message?: string;
  isCompact?: boolean;
}

/** For a failed request with no cached data to show. */
export function LoadErrorState({
  onRetry,
  message = 'Check your connection and try again.',
  isCompact,
}: LoadErrorStateProps) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Couldn't load – retry"
      message={message}
      isCompact={isCompact}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
