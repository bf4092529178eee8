import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
/** A smaller difference between two clocks is request latency. */
export const CLOCK_TOLERANCE_MS = 1000;

export interface OutboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface SignInCode {
  to: string;
  code: string;
}

/** The routes that only the server's development binary has. */
export interface ServerControl {
  outboxPageUrl: string;
  getNowMs(): Promise<number>;
  /** Advances the server's clock to `timeMs`, unless it is already there; resolves to its time. */
  advanceClockTo(timeMs: number): Promise<number>;
  /** Newest first; to any recipient when `to` is omitted. */
  listMessages(to?: string): Promise<OutboxMessage[]>;
  findSignInCode(to?: string): Promise<SignInCode | null>;
}

export function createServerControl(apiUrl: string): ServerControl {
  const client = axios.create({ baseURL: `${apiUrl}/dev`, timeout: REQUEST_TIMEOUT_MS });

  async function getNowMs(): Promise<number> {
    const { data } = await client.get<{ nowMs: number }>('/clock');
    return data.nowMs;
  }

  async function listMessages(to?: string): Promise<OutboxMessage[]> {
    const { data } = await client.get<OutboxMessage[]>('/outbox.json', { params: { to } });
    return data.reverse();
  }

  return {
    outboxPageUrl: `${apiUrl}/dev/outbox`,
    getNowMs,
    listMessages,
    async advanceClockTo(timeMs) {
      const serverTimeMs = await getNowMs();
      if (timeMs - serverTimeMs < CLOCK_TOLERANCE_MS) return serverTimeMs;
      await client.post('/clock/advance', { seconds: (timeMs - serverTimeMs) / 1000 });
      return timeMs;
    },
    async findSignInCode(to) {
      for (const message of await listMessages(to)) {
        const code = /\b\d{6}\b/.exec(message.subject)?.[0];
        if (code) return { to: message.to, code };
      }
      return null;
    },
  };
}
