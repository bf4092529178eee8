import { randomUUID } from 'node:crypto';

import type { Schemas } from '@data/api/apiTypes';

import { createFakeInbox } from './fakeInbox';
import { createPhotoRoutes } from './fakePhotoRoutes';
import { createShareRoutes, type FakeShare } from './fakeShareRoutes';
import { createFakePro } from './fakeProRoutes';
import { createError, createTripRoutes, createTripTables } from './fakeTripRoutes';

export const SIGN_IN_CODE = '123456';

export interface FakeRequest {
  method: string;
  path: string;
  query?: Record<string, unknown>;
  token?: string;
  body: any;
  timeoutMs?: number;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

export interface RouteInput extends FakeRequest {
  /** The path's first parameter. */
  id: string;
  user: Schemas['User'];
}

/** Returns the body of a 200 response, or throws the result of `createError`. */
export type RouteHandler = (input: RouteInput) => unknown;

/** An in-memory server with the API's idempotency, ownership and tombstone rules. */
export function createFakeServer() {
  const users = new Map<string, Schemas['User']>();
  const sessions = new Map<string, Schemas['User']>();
  const deletedIdsByToken = new Map<string | undefined, string>();
  const tables = createTripTables();
  const inbox = createFakeInbox();
  const photos = new Map<string, Schemas['Photo']>();
  const shares = new Map<string, FakeShare>();
  const pro = createFakePro(tables);
  const requests: FakeRequest[] = [];

  function verifyCode({ body: { email, code } }: RouteInput) {
    if (code !== SIGN_IN_CODE) throw createError(422, 'invalid_code');
    const user = users.get(email) ?? {
      id: randomUUID(),
      email,
      displayName: null,
      units: 'km',
      anonymousDefault: false,
      isVisibleToPals: false,
      isPro: false,
      proExpiresAt: null,
      createdAt: '2026-01-01T00:00:00Z',
    };
    const token = randomUUID();
    users.set(email, user);
    sessions.set(token, user);
    return { token, user };
  }

  function deleteAccount({ token, user }: RouteInput) {
    users.delete(String(user.email));
    sessions.forEach((owner, key) => owner === user && sessions.delete(key));
    deletedIdsByToken.set(token, user.id);
    return { id: user.id };
  }

  /** Keyed by endpoint. A test adds or replaces the routes that it needs. */
  const routes: Record<string, RouteHandler> = {
    'GET /auth/methods': () => ({ hasApple: false }),
    'POST /auth/email/start': ({ body }) => ({ email: body.email, expiresInS: 600 }),
    'POST /auth/email/verify': verifyCode,
    'DELETE /auth/session': ({ token = '' }) => sessions.delete(token) && { id: randomUUID() },
    'DELETE /me': deleteAccount,
    'GET /me': ({ user }) => user,
    'PATCH /me': ({ user, body }) => {
      for (const share of shares.values()) {
        if (body.anonymousDefault && share.ownerId === user.id) share.anonymous = true;
      }
      return tables.applyPatch(user, body);
    },
    ...inbox.routes,
    ...pro.routes,
    ...createTripRoutes(tables),
    ...createPhotoRoutes(photos, tables),
    ...createShareRoutes(shares),
  };

  function routeRequest(request: FakeRequest): unknown {
    const user = sessions.get(request.token ?? '');
    const deletedId = deletedIdsByToken.get(request.token);
    if (deletedId && request.method === 'DELETE' && request.path === '/me')
      return { id: deletedId };
    if (!user && !request.path.startsWith('/auth/')) throw createError(401, 'unauthorized');
    for (const [endpoint, handler] of Object.entries(routes)) {
      const pattern = new RegExp(`^${endpoint.replace(/\{\w+\}/g, '([^/]+)')}$`);
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) return handler({ ...request, id: match[1], user: user as Schemas['User'] });
    }
    throw createError(404, 'not_found');
  }

  function handleRequest(request: FakeRequest): FakeResponse {
    requests.push(request);
    try {
      return { status: 200, body: routeRequest(request) };
    } catch (thrown) {
      if (thrown instanceof Error) throw thrown;
      return thrown as FakeResponse;
    }
  }

  return {
    ...tables,
    inbox,
    photos,
    shares,
    pro,
    users,
    sessions,
    requests,
    routes,
    handleRequest,
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
