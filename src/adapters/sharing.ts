export type SharedFileType = 'gpx' | 'jpeg' | 'mp4';

/** The share methods open the system share sheet, and also resolve when it is dismissed. */
export interface SharingService {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Shares the file at the `FileStorage` path `path`. The recipient sees its file name. */
  shareFile(path: string, type: SharedFileType): Promise<void>;
}
