import { ApiError, ConnectionError } from '@data/api/apiError';

/** A sentence for the user about an action of the services that rejected with `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) return 'No connection. Check your signal and try again.';
  if (error instanceof ApiError) return 'Something went wrong at our end. Try again in a moment.';
  return 'That could not be saved on this phone. Free up some space and try again.';
}
