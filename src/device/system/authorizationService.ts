import type { AuthorizationService } from '@adapters/authorization';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

function getRedirectUri(): string {
  return makeRedirectUri({ scheme: 'daymark', path: 'apple-sign-in' });
}

export const authorizationService: AuthorizationService = {
  getRedirectUri,

  async openAuthorizationUrl(url) {
    const query = new URL(url).searchParams;
    const request = new AuthRequest({
      clientId: query.get('client_id') ?? '',
      state: query.get('state') ?? undefined,
      redirectUri: getRedirectUri(),
      usePKCE: false,
    });
    const result = await request.promptAsync({}, { url });
    return result.type === 'success' || result.type === 'error'
      ? { status: 'redirected', parameters: result.params }
      : { status: 'cancelled' };
  },
};
