import { ApiError, ConnectionError } from '@data/api/apiError';

const MESSAGES_BY_CODE: Record<string, string> = {
  apple_refused: 'Signing in with Apple did not work. Try again, or use e-mail.',
  apple_unavailable: 'We could not reach Apple. Try again in a moment, or use e-mail.',
  code_expired: 'That code has expired. Ask for a new one.',
  deleted: 'That has been deleted on another phone.',
  invalid_code: 'That code is not right. Check it and try again.',
  invalid_field: 'That was not accepted. Check it and try again.',
  mail_unavailable: 'We could not send the e-mail. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  too_many_attempts: 'Too many tries. Ask for a new code.',
  unauthorized: 'Sign in again to continue.',
};

/** A sentence for the user about an action of the services that rejected with `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return 'No connection. Check your signal and try again.';
  if (error instanceof ApiError) {
    return (
      MESSAGES_BY_CODE[error.code] ?? 'Something went wrong at our end. Try again in a moment.'
    );
  }
  return 'That could not be saved on this phone. Free up some space and try again.';
}
