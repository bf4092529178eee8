import type { AuthorizationService } from '@adapters/authorization';
import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';

import { SIGN_IN_RETURN_PATH } from './appLink';

/** iOS ends a sign-in session at an HTTPS address from 17.4. */
function hasHttpsCallbacks(): boolean {
  if (Platform.OS !== 'ios') return true;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major > 17 || (major === 17 && minor >= 4);
}

export function createAuthorizationService(apiUrl: string): AuthorizationService {
  const redirectUri = apiUrl + SIGN_IN_RETURN_PATH;
  return {
    isSupported: hasHttpsCallbacks(),
    getRedirectUri: () => redirectUri,

    async openAuthorizationUrl(url) {
      const query = new URL(url).searchParams;
      const request = new AuthRequest({
        clientId: query.get('client_id') ?? '',
        state: query.get('state') ?? undefined,
        redirectUri,
        usePKCE: false,
      });
      const result = await request.promptAsync({}, { url, preferUniversalLinks: true });
      return result.type === 'success' || result.type === 'error'
        ? { status: 'redirected', parameters: result.params }
        : { status: 'cancelled' };
    },
  };
}
