import { LoadErrorBanner } from '@/components/feedback/LoadErrorBanner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ConnectionBannerProps {
  /** Says what is shown instead of the server's answer. */
  message: string;
  hasRequestFailed: boolean;
  onRetry: () => void;
}

/** "Offline" without a connection, and "Couldn't load – retry" when only the server fails. */
export function ConnectionBanner({ message, hasRequestFailed, onRetry }: ConnectionBannerProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineBanner message={message} />;
  }
  return hasRequestFailed ? <LoadErrorBanner message={message} onRetry={onRetry} /> : null;
}
