import { useToast } from '@/components/feedback/ToastProvider';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { galleryApi } from '@/redux/api/galleryApi';
import type { Builder } from '@/redux/api/generated/studshelfApi';

/** Each action reports its outcome in a toast. */
export function useBuilderBlocking() {
  const showToast = useToast();
  const [blockUser, blockRequest] = galleryApi.useBlockUserMutation();
  const [unblockUser, unblockRequest] = galleryApi.useUnblockUserMutation();

  function reportOutcome({ error }: { error?: unknown }, successMessage: string): void {
    showToast(
      error
        ? { tone: 'danger', message: getErrorMessage(error) }
        : { tone: 'success', message: successMessage },
    );
  }

  return {
    isSaving: blockRequest.isLoading || unblockRequest.isLoading,
    blockBuilder: async ({ id, displayName }: Builder) =>
      reportOutcome(await blockUser({ userId: id }), `Blocked ${displayName}`),
    unblockBuilder: async ({ id, displayName }: Builder) =>
      reportOutcome(await unblockUser({ userId: id }), `Unblocked ${displayName}`),
  };
}
