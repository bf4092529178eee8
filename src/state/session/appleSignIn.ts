import type { AuthorizationService } from '@adapters/authorization';
import type { ApiClient } from '@data/api/apiClient';
import { ApiError } from '@data/api/apiError';
import type { Schemas } from '@data/api/apiTypes';

const CANCELLATION_ERROR = 'user_cancelled_authorize';

/** Resolves to null if the user cancels, on Apple's page or by closing the browser. */
export async function requestAppleSignIn(
  api: ApiClient,
  authorization: AuthorizationService,
): Promise<Schemas['SignIn'] | null> {
  const { authorizationUrl, state, verifier } = await api.send({
    endpoint: 'POST /auth/apple/start',
    body: { redirectUri: authorization.getRedirectUri() },
    acknowledgement: { field: 'verifier' },
  });
  const result = await authorization.openAuthorizationUrl(authorizationUrl);
  if (result.status === 'cancelled' || result.parameters.error === CANCELLATION_ERROR) return null;

  const { code } = result.parameters;
  if (code === undefined || result.parameters.state !== state) {
    throw new ApiError(422, 'apple_refused', 'The redirect has no code or a wrong state', null);
  }
  return api.send({
    endpoint: 'POST /auth/apple',
    body: { code, verifier },
    acknowledgement: { field: 'user' },
  });
}
