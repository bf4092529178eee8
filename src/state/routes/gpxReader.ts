import type { Adapters } from '@adapters/adapters';
import type { DocumentService, ExternalDocument } from '@adapters/documents';
import type { GpxDocument } from '@core/gpx/gpxDocument';
import { GpxError, MAX_GPX_BYTES } from '@core/gpx/gpxError';
import { parseGpx } from '@core/gpx/parseGpx';
import { reportError } from '@data/async/reportFailure';
import { createStore } from 'zustand/vanilla';

import type { GpxReader, GpxReaderState } from './types';

/** The size is checked first, so that a video picked by mistake is never read into memory. */
async function readBytes(documents: DocumentService, uri: string): Promise<Uint8Array> {
  const rejectAsUnreadable = (cause: unknown): never => {
    throw new GpxError('unreadable', { cause });
  };
  const byteCount = await documents.getByteCount(uri).catch(rejectAsUnreadable);
  if (byteCount !== null && byteCount > MAX_GPX_BYTES) throw new GpxError('tooLarge');
  return documents.readBytes(uri).catch(rejectAsUnreadable);
}

export function createGpxReader<Result>(
  { crashReporter, documents }: Adapters,
  createResult: (document: GpxDocument, fileName: string) => Result | Promise<Result>,
): GpxReader<Result> {
  const store = createStore<GpxReaderState<Result>>(() => ({ status: 'idle' }));
  let controller = new AbortController();

  async function readDocument({ uri, name: fileName }: ExternalDocument): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    const publishState = (state: GpxReaderState<Result>): void => {
      if (!signal.aborted) store.setState(state, true);
    };
    const onProgress = (progress: number): void =>
      publishState({ status: 'reading', fileName, progress });
    try {
      onProgress(0);
      const document = await parseGpx(await readBytes(documents, uri), { onProgress, signal });
      publishState({ status: 'ready', fileName, result: await createResult(document, fileName) });
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof GpxError)) reportError(crashReporter, error);
      const { detail } = error instanceof GpxError ? error : new GpxError('unreadable');
      publishState({ status: 'failed', fileName, detail });
    }
  }

  return {
    store,
    readDocument,
    async pickDocument() {
      const document = await documents.pickDocument();
      if (document) void readDocument(document);
      return document !== null;
    },
    reset() {
      controller.abort();
      store.setState({ status: 'idle' }, true);
    },
  };
}
