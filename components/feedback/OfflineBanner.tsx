import { Banner } from './Banner';

export function OfflineBanner({ message = 'Showing your last results' }: { message?: string }) {
  return <Banner tone="warning" icon="cloud-offline-outline" title="Offline" message={message} />;
}
