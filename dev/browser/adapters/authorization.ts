import type { AuthorizationResult, AuthorizationService } from '@adapters/authorization';

const CHANNEL_NAME = 'daymark-authorization';
const POLL_INTERVAL_MS = 250;

/** Signs in through a pop-up, whose last page, `authorized.html`, broadcasts its query string. */
export const authorizationService: AuthorizationService = {
  isSupported: true,
  getRedirectUri: () => `${window.location.origin}/authorized.html`,
  openAuthorizationUrl: (url) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel(CHANNEL_NAME);
      const popup = window.open(url, CHANNEL_NAME, 'popup,width=420,height=640');
      const intervalId = setInterval(() => {
        if (!popup || popup.closed) finishSession({ status: 'cancelled' });
      }, POLL_INTERVAL_MS);

      function finishSession(result: AuthorizationResult): void {
        clearInterval(intervalId);
        channel.close();
        popup?.close();
        resolve(result);
      }

      channel.addEventListener('message', ({ data }: MessageEvent<string>) => {
        const parameters = Object.fromEntries(new URLSearchParams(data));
        finishSession({ status: 'redirected', parameters });
      });
    }),
};
