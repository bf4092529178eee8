import { ApiError } from '@data/api/apiError';
import { createRetryLoop, type RetryLoop } from '@data/async/retryLoop';
import type { Credentials } from '@data/credentials';

import type { ServiceContext } from '../context';
import { createContextApiClient } from './accountLifecycle';

async function revokeSession(context: ServiceContext, token: string): Promise<void> {
  const api = createContextApiClient(context, { getToken: async () => token });
  try {
    await api.send({ endpoint: 'DELETE /auth/session', acknowledgement: { field: 'id' } });
  } catch (error) {
    const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
    if (!isAlreadyRevoked) throw error;
  }
}

/** Revokes the sessions of the retired tokens, with or without a signed-in account. */
export function createRevocationLoop(context: ServiceContext, credentials: Credentials): RetryLoop {
  return createRetryLoop({
    clock: context.adapters.clock,
    async attempt() {
      for (const token of await credentials.readRetiredTokens()) {
        await revokeSession(context, token);
        await credentials.deleteRetiredToken(token);
      }
    },
  });
}
