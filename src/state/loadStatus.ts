import { ConnectionError } from '@data/api/apiError';

/** The state of the latest request. Cached data stays available in every state. */
export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'offline' | 'failed';

export function getFailureStatus(error: unknown): 'offline' | 'failed' {
  return error instanceof ConnectionError ? 'offline' : 'failed';
}
