import { IconButton } from '@/components/primitives/IconButton';

import { Banner } from './Banner';

interface LoadErrorBannerProps {
  message?: string;
  onRetry: () => void;
}

/** For a failed request that leaves cached data on screen. */
export function LoadErrorBanner({ message, onRetry }: LoadErrorBannerProps) {
  return (
    <Banner
      tone="danger"
      title="Couldn't load – retry"
      message={message}
      trailing={
        <IconButton icon="refresh" label="Retry" iconColor="dangerText" onPress={onRetry} />
      }
    />
  );
}
