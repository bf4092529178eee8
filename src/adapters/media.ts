export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStorage` path to write. */
  path: string;
}

/** Binary access to the files of `FileStorage`, by the same relative paths. */
export interface MediaFileService {
  /** A URI for an image or video component. It can change between launches: never persist it. */
  getDisplayUri(path: string): Promise<string>;
  /**
   * Adds the file to a multipart body, to be sent as the `data` of an axios request with
   * `Content-Type: multipart/form-data`. Rejects when the file does not exist.
   */
  appendFilePart(form: FormData, fieldName: string, path: string, mimeType: string): Promise<void>;
  /** Rejects on a network failure or a status outside 2xx, and then leaves `path` unchanged. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
