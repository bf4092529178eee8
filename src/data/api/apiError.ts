/** A response that has the server's error format. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field: string | null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No answer from the server: no network, a timeout, or a response from a proxy or portal. */
export class ConnectionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ConnectionError';
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

/** True when the request's trip or day has been deleted, possibly on another phone. */
export function isDeletedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'deleted';
}
