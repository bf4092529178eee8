const DEFAULT_TIMEOUT_MS = 60_000;

export interface RawRequest {
  /** A method and a path, as in `GET /trips`. */
  requestLine: string;
  token?: string;
  /** Text and forms are sent as they are, and anything else as JSON. */
  body?: unknown;
}

export interface RawResponse {
  status: number;
  /** The `code` of an API error. */
  code?: string;
  text: string;
}

/** Resolves for any status, and follows no redirect. */
export async function sendRequest(
  baseUrl: string,
  { requestLine, token, body }: RawRequest,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<RawResponse> {
  const [method, path] = requestLine.split(' ');
  const isEncoded =
    typeof body === 'string' || body instanceof FormData || body instanceof URLSearchParams;
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    body: isEncoded ? body : JSON.stringify(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  return { status: response.status, code: /^\{"code":"(\w+)"/.exec(text)?.[1], text };
}
