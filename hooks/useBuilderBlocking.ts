import { useToast } from '@/components/feedback/ToastProvider';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { galleryApi } from '@/redux/api/galleryApi';
import type { Builder } from '@/redux/api/generated/studshelfApi';

/** Each action reports a failure in a toast. Its success shows on the screen. */
export function useBuilderBlocking() {
  const showToast = useToast();
  const [blockUser, blockRequest] = galleryApi.useBlockUserMutation();
  const [unblockUser, unblockRequest] = galleryApi.useUnblockUserMutation();

  function reportFailure({ error }: { error?: unknown }): void {
    if (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }

  return {
    isSaving: blockRequest.isLoading || unblockRequest.isLoading,
    blockBuilder: async ({ id }: Builder) => reportFailure(await blockUser({ userId: id })),
    unblockBuilder: async ({ id }: Builder) => reportFailure(await unblockUser({ userId: id })),
  };
}
