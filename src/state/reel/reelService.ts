import { createFileName } from '@core/format/fileName';
import { createSerialExecutor } from '@core/serialExecutor';
import { ApiError, ConnectionError } from '@data/api/apiError';
import { downloadReel, ReelDownloadError } from '@data/reel/reelFiles';
import { renderReel, type RenderRequest } from '@data/reel/reelRender';

import type { ServiceContext } from '../context';

/** A video on this phone. */
export interface PreparedReel {
  /** For `SharingService.shareFile`. */
  path: string;
  /** For the video player. */
  uri: string;
  hasWatermark: boolean;
}

export type ReelProblem = 'offline' | 'notUploaded' | 'rateLimited' | 'downloadFailed' | 'failed';

export interface ReelService {
  /**
   * Has the server render the reel, then downloads it to a file named after `title`. The progress
   * is 1 during the download. Pass a rejection to `classifyReelError`.
   */
  prepareReel(request: RenderRequest & { title: string }): Promise<PreparedReel>;
}

export function classifyReelError(error: unknown): ReelProblem {
  if (error instanceof ConnectionError) return 'offline';
  if (error instanceof ReelDownloadError) return 'downloadFailed';
  if (!(error instanceof ApiError)) return 'failed';
  if (error.code === 'no_ended_day') return 'notUploaded';
  return error.status === 429 ? 'rateLimited' : 'failed';
}

export function createReelService({ adapters, requireAccount }: ServiceContext): ReelService {
  const runSerially = createSerialExecutor();
  return {
    async prepareReel(request) {
      const account = requireAccount();
      const reel = await renderReel(account.api, adapters.clock, request);
      request.onProgress(1);
      const fileName = createFileName(request.title, 'mp4');
      // A download removes the trip's previous file, so two must not overlap.
      const path = await runSerially(() => downloadReel(adapters, account, reel, fileName));
      const uri = await adapters.mediaFiles.getDisplayUri(path);
      return { path, uri, hasWatermark: reel.hasWatermark };
    },
  };
}
