import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpClient, type HttpClient } from '../../bench/stack/httpClient';

const RETRY_DELAY_MS = 100;
const RETRY_TIMEOUT_MS = 120_000;
/** The phone drops a command that gets one of these, so no fault may cause them. */
const REFUSAL_PATTERN = /got status 4(?!08|29)\d\d/;

export interface FailoverClient extends HttpClient {
  retryCount: number;
}

/** Alternates between the instances as a load balancer would, and retries as the phone does. */
export function createFailoverClient(urls: string[]): FailoverClient {
  const clients = urls.map(createHttpClient);
  let attemptCount = 0;
  let isClosed = false;

  const failoverClient: FailoverClient = {
    retryCount: 0,
    async send(requestLine, options) {
      const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
      for (;;) {
        const client = clients[attemptCount++ % clients.length] as HttpClient;
        try {
          return await client.send(requestLine, options);
        } catch (error) {
          const isRefusal = REFUSAL_PATTERN.test(String(error));
          if (isRefusal || isClosed || Date.now() > deadlineMs) throw error;
        }
        failoverClient.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    },
    close() {
      isClosed = true;
      clients.forEach((client) => client.close());
    },
  };
  return failoverClient;
}
