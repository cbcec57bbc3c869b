import { toApiError, type ApiErrorCode } from '@/lib/apiError';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: "Couldn't connect. Check your connection and try again.",
  timeout: 'The server took too long to answer. Please try again.',
  service_unavailable: 'Studshelf is unavailable just now. Please try again shortly.',
  storage_full: 'The server is out of space. Please try again later.',
  rate_limited: 'Too many attempts. Wait a minute, then try again.',
  invalid_request: "Some details weren't accepted. Check them and try again.",

  unauthenticated: 'Please sign in again.',
  invalid_credentials: "That email and password don't match an account.",
  email_taken: 'This email already has an account.',
  password_incorrect: "That isn't your current password.",
  invalid_reset_code: 'That code is wrong or has expired.',
  mail_unavailable: "We can't send email just now. Ask Studshelf support for a reset code.",
  account_deleted: 'This account has been deleted.',
  account_suspended: 'This account is suspended for breaking the community rules.',

  forbidden: 'This is not available.',
  not_found: 'This is not available.',
  gone: 'This was deleted on another device.',
  unknown_item: "This item isn't in the catalogue.",
  unknown_color: "This colour isn't in the catalogue.",
  clock_skew: "Your phone's clock is ahead. Check its date and time.",
  record_limit_reached: "Your account can't hold any more of these.",

  objectionable_text: 'Some of these words break the community rules. Please reword.',
  photo_required: 'Add at least one photo before publishing.',
  rules_not_accepted: 'Accept the community rules before publishing.',
  moc_taken_down: "This MOC was taken down and can't be published again.",

  file_unreadable: "This file couldn't be read.",
  file_too_large: 'This file is too large.',
  body_too_large: 'This is too large to send.',
  image_too_large: 'This picture has too many pixels.',
  too_many_rows: 'This file has too many rows. Split it and try again.',
  unsupported_media_type: 'Photos must be JPEG, PNG or HEIC. Instructions can also be a PDF.',
  file_limit_reached: "There's no room for another file here. Remove one first.",
  storage_limit_reached: 'Your storage is full. Remove some photos or files first.',
};

/** Returns the text that users see for an error code. */
export function getErrorCodeMessage(code: ApiErrorCode): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(toApiError(error).code);
}
