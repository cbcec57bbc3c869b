import { getErrorCodeMessage } from '@/lib/getErrorMessage';
import type { SyncErrorCode } from '@/types/sync';

// These say what to change in a saved record; the general messages say "try again".
const SYNC_ERROR_MESSAGES: Partial<Record<SyncErrorCode, string>> = {
  invalid_request: "One of its details wasn't accepted. Open it, check it and save again.",
  unknown_item: 'It names an item that is no longer in the catalogue.',
  unknown_color: 'It names a colour that is no longer in the catalogue.',
  photo_required: 'It needs a photo before it can be published. Add one, or make it private.',
  objectionable_text: "Its title or description has words that the gallery doesn't allow.",
  record_limit_reached: 'Your account is full. Delete something that you no longer need.',
  storage_limit_reached: 'Your file storage is full. Remove some photos or instructions.',
  file_limit_reached: 'It already has as many files as it can hold. Remove one.',
  file_too_large: 'A file is larger than 15 MB. Remove it and add a smaller one.',
  image_too_large: 'A picture has too many pixels. Remove it and add a smaller one.',
  unsupported_media_type: "A file isn't a JPEG, PNG, HEIC or PDF that can be read. Remove it.",
};

export function getSyncErrorMessage(errorCode: SyncErrorCode): string {
  if (errorCode === 'file_missing') {
    return 'A file is no longer on this phone. Remove it and add it again.';
  }
  return SYNC_ERROR_MESSAGES[errorCode] ?? getErrorCodeMessage(errorCode);
}
