import type { DocumentService, ExternalDocument } from '@adapters/documents';

import { chooseFiles, readBlob } from './chooseFiles';

export interface IncomingDocuments {
  subscribe: DocumentService['subscribeToIncomingDocuments'];
  /** Imitates another app opening `file` with this one. */
  openFile(file: File): void;
}

export function createIncomingDocuments(): IncomingDocuments {
  const listeners = new Set<(document: ExternalDocument) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openFile: (file) => listeners.forEach((listener) => listener(toDocument(file))),
  };
}

export function createDocumentService(incomingDocuments: IncomingDocuments): DocumentService {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: '', multiple: false });
      return file ? toDocument(file) : null;
    },
    getByteCount: async (uri) => (await readBlob(uri)).size,
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    subscribeToIncomingDocuments: incomingDocuments.subscribe,
  };
}

function toDocument(file: File): ExternalDocument {
  return { uri: URL.createObjectURL(file), name: file.name };
}
