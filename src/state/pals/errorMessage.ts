import { ApiError } from '@data/api/apiError';

import { getErrorMessage } from '../errorMessage';

const MESSAGES_BY_CODE: Record<string, string> = {
  already_asked: 'There’s already a request between you. Look in your inbox.',
  not_found: 'They’re no longer out.',
  rate_limited: 'That’s a lot for now. Try again later.',
  too_far_to_meet: 'They’re now too far away to ask.',
};

export function getPalErrorMessage(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGES_BY_CODE[error.code] : undefined;
  return message ?? getErrorMessage(error);
}
