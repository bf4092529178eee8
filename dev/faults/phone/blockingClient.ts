import path from 'node:path';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

const TIMEOUT_MS = 60_000;

export interface BlockingRequest {
  method: string;
  path: string;
  query?: Record<string, unknown>;
  token?: string;
  body?: unknown;
}

export interface BlockingClient {
  send(request: BlockingRequest): { status: number; body: string };
  close(): Promise<unknown>;
}

/**
 * Blocks until the response arrives. The simulated phone therefore sees a real server answer at
 * the same instant as the in-memory one, and a seed always gives the same order of events.
 */
export function createBlockingClient(baseUrl: string): BlockingClient {
  const { port1: port, port2: workerPort } = new MessageChannel();
  const responseFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const worker = new Worker(path.join(__dirname, 'httpWorker.js'), {
    workerData: { port: workerPort, responseFlag },
    transferList: [workerPort],
  });

  return {
    send({ method, path: requestPath, query = {}, token, body }) {
      const url = new URL(baseUrl + requestPath);
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      Atomics.store(responseFlag, 0, 0);
      port.postMessage({ url: url.href, method, headers, body: JSON.stringify(body) });
      Atomics.wait(responseFlag, 0, 0, TIMEOUT_MS);
      const response = receiveMessageOnPort(port)?.message ?? { error: 'timeout' };
      if (response.error) throw new Error(`${method} ${requestPath} failed: ${response.error}`);
      return response;
    },
    close: () => worker.terminate(),
  };
}
