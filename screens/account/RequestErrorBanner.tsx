import { Banner } from '@/components/feedback/Banner';
import type { ApiErrorCode } from '@/lib/apiError';
import { getErrorCodeMessage } from '@/lib/getErrorMessage';

export function RequestErrorBanner({ errorCode }: { errorCode: ApiErrorCode | null }) {
  return errorCode && <Banner tone="danger" title={getErrorCodeMessage(errorCode)} />;
}
