import { useCallback, useState } from 'react';

import { LoadErrorState } from '@/components/feedback/LoadErrorState';

import { PdfPages } from './PdfPages';

/** A retry mounts PdfPages again, which repeats the download. */
export function PdfInstructions({ storageKey }: { storageKey: string }) {
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  if (hasFailed) {
    return (
      <LoadErrorState
        message="This PDF could not be downloaded or opened."
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return <PdfPages storageKey={storageKey} onError={handleError} />;
}
