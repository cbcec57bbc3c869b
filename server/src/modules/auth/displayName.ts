import { ApiError } from '../../http/ApiError';
import { hasObjectionableWords } from '../moderation/wordFilter';

/** A display name is public text: the gallery shows it beside each published MOC. */
export function assertDisplayNameIsAcceptable(displayName: string): void {
  if (hasObjectionableWords(displayName)) {
    throw new ApiError('objectionable_text', 'displayName contains an objectionable word', {
      displayName: 'contains an objectionable word',
    });
  }
}
