import { createApiClient, type ApiClient } from '@data/api/apiClient';
import type { Schemas } from '@data/api/apiTypes';
import { getAdapter } from 'axios';

import { createServerControl, type ServerControl } from '../simulator/serverControl';

/** A signed-in account on the development server. */
export interface ApiSession {
  api: ApiClient;
  email: string;
  server: ServerControl;
  token: string;
  user: Schemas['User'];
}

/** Signs in with the code from the outbox. A new account gets `displayName`. */
export async function signInThroughOutbox(
  apiUrl: string,
  email: string,
  displayName: string,
): Promise<ApiSession> {
  const server = createServerControl(apiUrl);
  const options = { apiUrl, httpTransport: getAdapter('http'), onReachability: () => undefined };
  const anonymousApi = createApiClient(options);

  await anonymousApi.send({
    endpoint: 'POST /auth/email/start',
    body: { email },
    acknowledgement: { field: 'email' },
  });
  const signInCode = await server.findSignInCode(email);
  if (!signInCode) throw new Error(`The outbox holds no sign-in code for ${email}.`);
  const { token, user } = await anonymousApi.send({
    endpoint: 'POST /auth/email/verify',
    body: { email, code: signInCode.code },
    acknowledgement: { field: 'token' },
  });

  const api = createApiClient({
    ...options,
    credentials: { getToken: async () => token, onTokenRefused: async () => undefined },
  });
  if (user.displayName) return { api, email, server, token, user };
  const namedUser = await api.send({
    endpoint: 'PATCH /me',
    body: { displayName, changedAtMs: await server.getNowMs() },
    acknowledgement: { field: 'id' },
  });
  return { api, email, server, token, user: namedUser };
}
