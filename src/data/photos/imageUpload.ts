import type { MediaFileService } from '@adapters/media';

import type { ApiError } from '../api/apiError';

/** A stored photo is up to 1 MB, which takes minutes on a 2G connection. */
export const IMAGE_UPLOAD_TIMEOUT_MS = 300_000;

const REFUSAL_CAUSES: Record<string, string> = {
  body_too_large: 'The file is too large.',
  image_too_large: 'The picture has too many pixels.',
  image_unsupported: 'The file isn’t a picture that we can read.',
  image_corrupt: 'The file is damaged.',
  image_truncated: 'Only part of the file arrived.',
  quota_exceeded: 'Your account is full. Delete some older ones, then try again.',
};

/** A JPEG that `PhotoService.storePhoto` wrote. */
export interface StoredImage {
  path: string;
  byteCount: number;
}

/** The body of a request that uploads an image. Rejects when the file does not exist. */
export async function createImageForm(
  mediaFiles: MediaFileService,
  { path, byteCount }: StoredImage,
  fields: Record<string, string | number | null>,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...fields, byteCount })) {
    if (value !== null) form.append(name, String(value));
  }
  await mediaFiles.appendFilePart(form, 'file', path, 'image/jpeg');
  return form;
}

/** A sentence for the user about why the server refused an upload. */
export function describeImageRefusal({ code }: ApiError): string {
  return REFUSAL_CAUSES[code] ?? 'It wasn’t accepted.';
}
