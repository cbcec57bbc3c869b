import { ConnectionBanner } from '@/components/catalog/ConnectionBanner';
import { Banner } from '@/components/feedback/Banner';
import type { CatalogSearch } from '@/hooks/useCatalogSearch';

/** Says why the results are not the server's. */
export function SearchSourceBanner({ search }: { search: CatalogSearch }) {
  const { results, isSlow, retry } = search;
  if (!results) {
    return null;
  }
  const message =
    results.source === 'setIndex' ? 'Searching sets only' : 'Showing your last results';
  if (isSlow) {
    return (
      <Banner tone="warning" icon="cellular-outline" title="Slow connection" message={message} />
    );
  }
  return (
    <ConnectionBanner
      message={message}
      hasRequestFailed={results.source !== 'server'}
      onRetry={retry}
    />
  );
}
