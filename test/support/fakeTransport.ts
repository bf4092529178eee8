import { type AxiosAdapter, AxiosError } from 'axios';

import type { FakeRequest, FakeResponse, FakeServer } from './fakeServer';
import { type ProcessState, waitForever } from './memoryStorage';

/** `lostResponse` and `repeatedRequest` reach the server; the other faults do not. */
export type NetworkFault =
  'timeout' | 'captivePortal' | 'serverError' | 'lostResponse' | 'repeatedRequest';

export interface FakeConnection {
  /** Applies to every request, or is chosen for each. */
  fault: NetworkFault | null | ((request: FakeRequest) => NetworkFault | null);
  /** Awaited between the server's handling of a request and the arrival of its response. */
  delayResponse: ((request: FakeRequest) => Promise<void> | void) | null;
}

function exchangeRequest(server: FakeServer, request: FakeRequest, fault: NetworkFault | null) {
  if (fault === 'timeout') return null;
  if (fault === 'captivePortal') return { status: 200, body: '<html>Log in to Wi-Fi</html>' };
  if (fault === 'serverError') return { status: 503, body: { code: 'internal', message: 'down' } };
  if (fault === 'repeatedRequest') server.handleRequest(request);
  const response: FakeResponse = server.handleRequest(request);
  return fault === 'lostResponse' ? null : response;
}

export function createFakeTransport(
  server: FakeServer,
  connection: FakeConnection,
  process: ProcessState,
): AxiosAdapter {
  return async (config) => {
    if (process.isKilled) return waitForever();
    const request: FakeRequest = {
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params,
      timeoutMs: config.timeout,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    const { fault } = connection;
    const response = exchangeRequest(
      server,
      request,
      typeof fault === 'function' ? fault(request) : fault,
    );
    if (!response) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    const { status, body } = response;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    await connection.delayResponse?.(request);
    return { status, statusText: '', headers: {}, config, data };
  };
}
