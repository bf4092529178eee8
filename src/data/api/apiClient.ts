import axios, { type AxiosAdapter, type AxiosResponse, isAxiosError } from 'axios';

import { ApiError, ConnectionError } from './apiError';
import type { ApiRequest, ApiResponse, Endpoint } from './apiTypes';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface ApiClient {
  /** Rejects with `ApiError` or `ConnectionError`, or with the error of `getToken`. */
  send<E extends Endpoint>(
    request: { endpoint: E } & ApiRequest<E>,
    options?: { timeoutMs: number },
  ): Promise<ApiResponse<E>>;
  /** For resources that `send` does not fetch, such as images and downloads. */
  getAuthorizationHeaders(): Promise<Record<string, string>>;
}

export interface ApiClientOptions {
  apiUrl: string;
  httpTransport: AxiosAdapter;
  /** Absent for a client that sends no token. */
  credentials?: {
    getToken(): Promise<string>;
    onTokenRefused?(token: string): Promise<void>;
  };
  /** Called after each request with whether the server itself answered. */
  onReachability(isReachable: boolean): void;
}

interface UntypedRequest {
  endpoint: string;
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  acknowledgement: 'noContent' | { field: string; value?: string };
}

function getField(data: unknown, field: string): unknown {
  return typeof data === 'object' && data !== null ? Reflect.get(data, field) : undefined;
}

function isAcknowledged({ acknowledgement }: UntypedRequest, response: AxiosResponse): boolean {
  if (acknowledgement === 'noContent') return response.status === 204;
  const value = getField(response.data, acknowledgement.field);
  const isExpected = acknowledgement.value === undefined || acknowledgement.value === value;
  return response.status < 300 && value !== undefined && isExpected;
}

function parseError(request: UntypedRequest, { status, data }: AxiosResponse): Error {
  const [code, message, field] = ['code', 'message', 'field'].map((name) => getField(data, name));
  if (status >= 400 && typeof code === 'string' && typeof message === 'string') {
    return new ApiError(status, code, message, typeof field === 'string' ? field : null);
  }
  return new ConnectionError(`${request.endpoint} got an unrecognised response, status ${status}`);
}

function createHeaders(token: string | undefined): Record<string, string> {
  return token === undefined ? {} : { Authorization: `Bearer ${token}` };
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, httpTransport, credentials, onReachability } = options;
  const http = axios.create({ baseURL: apiUrl, adapter: httpTransport, validateStatus: null });

  async function sendRequest(
    request: UntypedRequest,
    token: string | undefined,
    timeoutMs: number,
  ): Promise<AxiosResponse> {
    const [method, pathTemplate = ''] = request.endpoint.split(' ');
    const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(String(request.params?.[name])),
    );
    const headers = createHeaders(token);
    if (request.body instanceof FormData) headers['Content-Type'] = 'multipart/form-data';
    try {
      const { query: params, body: data } = request;
      return await http.request({ method, url, params, data, headers, timeout: timeoutMs });
    } catch (error) {
      onReachability(false);
      // The axios error is not passed on, because it holds the token and the request's body.
      const cause = isAxiosError(error) ? error.code : String(error);
      throw new ConnectionError(`${request.endpoint} got no response: ${cause}`);
    }
  }

  return {
    async send(typedRequest, { timeoutMs } = { timeoutMs: DEFAULT_TIMEOUT_MS }) {
      const request = typedRequest as UntypedRequest;
      const token = await credentials?.getToken();
      const response = await sendRequest(request, token, timeoutMs);
      if (isAcknowledged(request, response)) {
        onReachability(true);
        return response.status === 204 ? null : response.data;
      }
      const error = parseError(request, response);
      onReachability(error instanceof ApiError);
      if (error instanceof ApiError && error.status === 401 && token !== undefined) {
        await credentials?.onTokenRefused?.(token);
      }
      throw error;
    },
    getAuthorizationHeaders: async () => createHeaders(await credentials?.getToken()),
  };
}
