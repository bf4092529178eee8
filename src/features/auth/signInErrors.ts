import { ApiError } from '@data/api/apiError';
import { getErrorMessage } from '@state/errorMessage';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  invalid_code: 'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code has expired. Send a new one.',
  too_many_attempts: 'Too many wrong codes. Send a new one.',
  rate_limited: 'Too many tries. Wait an hour, then try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Check the address, or try again in a moment.',
  invalid_field: 'We can’t send e-mail to that address. Check it and try again.',
};

export function getSignInErrorMessage(error: unknown): string {
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.code] : undefined;
  return message ?? getErrorMessage(error);
}
