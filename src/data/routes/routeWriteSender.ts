import type { Adapters } from '@adapters/adapters';
import type { Closure } from '@core/route/route';

import type { Account } from '../accountData';
import { type ApiError, isDeletedError, isRefusal } from '../api/apiError';
import { formatTimestamp } from '../api/timestamps';
import {
  createImageForm,
  describeImageRefusal,
  IMAGE_UPLOAD_TIMEOUT_MS,
} from '../photos/imageUpload';
import type { ClosurePhotos } from './closurePhotos';
import { type ClosureReport, isClosureDeletionPending, type RouteWrite } from './routeQueue';
import type { RouteRepository } from './routeRepository';
import { parseClosure } from './routeResponses';

/** A long route is several megabytes, which take minutes on a weak connection. */
const ROUTE_UPLOAD_TIMEOUT_MS = 300_000;

interface RouteWriteSenderOptions {
  adapters: Adapters;
  account: Account;
  photos: ClosurePhotos;
  repository: RouteRepository;
  getPendingWrites(): RouteWrite[];
  onRouteUploaded(routeId: string): Promise<void>;
}

/** Returns a function that resolves once the server has acknowledged or refused a write. */
export function createRouteWriteSender(
  options: RouteWriteSenderOptions,
): (write: RouteWrite) => Promise<void> {
  const { adapters, account, photos, repository, getPendingWrites, onRouteUploaded } = options;
  const { api, refusals } = account;

  async function changeClosures(
    routeId: string,
    closureId: string,
    replacement: Closure | null,
  ): Promise<void> {
    if (!repository.findRoute(routeId)) return;
    await repository.loadContent(routeId);
    const others = (repository.getClosures(routeId) ?? []).filter(({ id }) => id !== closureId);
    await repository.saveClosures(routeId, replacement ? [replacement, ...others] : others);
  }

  async function uploadRoute(id: string): Promise<void> {
    const route = repository.findRoute(id);
    const lines = await repository.readEncodedLines(id);
    if (!route || !lines) return;
    await api.send(
      {
        endpoint: 'PUT /routes/{id}',
        params: { id },
        body: { name: route.name, lengthM: route.lengthM, lines },
        acknowledgement: { field: 'id', value: id },
      },
      { timeoutMs: ROUTE_UPLOAD_TIMEOUT_MS },
    );
    await onRouteUploaded(id);
  }

  async function uploadClosure({ routeId, closure, photoByteCount }: ClosureReport): Promise<void> {
    const { id, lat, lon, note, createdAtMs } = closure;
    if (isClosureDeletionPending(getPendingWrites(), id)) return;
    if (!(await photos.hasReportPhoto(id))) {
      return refusals.add('Your closure report could not be posted. Its photo is missing.');
    }
    const createdAt = formatTimestamp(createdAtMs);
    const image = { path: photos.getReportPath(id), byteCount: photoByteCount };
    const fields = { id, routeId, lat, lon, note, createdAt };
    const body = await createImageForm(adapters.mediaFiles, image, fields);
    const response = await api.send(
      { endpoint: 'POST /closures', body, acknowledgement: { field: 'id', value: id } },
      { timeoutMs: IMAGE_UPLOAD_TIMEOUT_MS },
    );
    await changeClosures(routeId, id, parseClosure(response));
  }

  async function sendDeletion(
    endpoint: 'DELETE /routes/{id}' | 'DELETE /closures/{id}',
    id: string,
  ): Promise<void> {
    await api.send({ endpoint, params: { id }, acknowledgement: { field: 'id', value: id } });
  }

  async function sendWrite(write: RouteWrite): Promise<void> {
    switch (write.kind) {
      case 'routeUpload':
        return uploadRoute(write.routeId);
      case 'routeDeletion':
        await repository.removeRoute(write.routeId);
        return sendDeletion('DELETE /routes/{id}', write.routeId);
      case 'closureReport':
        return uploadClosure(write);
      case 'closureDeletion':
        await sendDeletion('DELETE /closures/{id}', write.closureId);
        return changeClosures(write.routeId, write.closureId, null);
    }
  }

  /** A refused deletion names something that the server does not have, so nobody is told. */
  async function handleRefusal(write: RouteWrite, error: ApiError): Promise<void> {
    if (write.kind === 'closureReport') {
      await refusals.add(
        error.code === 'too_far_from_route'
          ? 'Your closure report was too far from the route, so it was not posted.'
          : `Your closure report could not be posted. ${describeImageRefusal(error)}`,
      );
    } else if (write.kind === 'routeUpload' && !isDeletedError(error)) {
      await refusals.add(
        error.code === 'quota_exceeded'
          ? 'Your account has no room for more routes, so this one is only on this phone. Delete some, then open it again.'
          : 'A route could not be uploaded. It is still on this phone.',
      );
    }
  }

  return async (write) => {
    try {
      await sendWrite(write);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await handleRefusal(write, error);
    }
  };
}
