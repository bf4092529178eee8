import type { Unsubscribe } from './common';

/** A file outside the app's storage. It may be unreadable after the app restarts. */
export interface ExternalDocument {
  uri: string;
  /** For display only: on Android it can lack an extension or be a number. */
  name: string;
}

export interface DocumentService {
  /** Offers files of every type, as GPX has no dependable MIME type. Null when cancelled. */
  pickDocument(): Promise<ExternalDocument | null>;
  /** The size without reading the content; null when the providing app does not report it. */
  getByteCount(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /**
   * For one subscriber. Reports each file that another app opens with this one, starting with the
   * one that launched the app.
   */
  subscribeToIncomingDocuments(listener: (document: ExternalDocument) => void): Unsubscribe;
}
