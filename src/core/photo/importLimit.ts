import { filterByStatus, type Photo } from './photo';

/** The server enforces the same limit. */
export const FREE_IMPORT_LIMIT = 20;

/**
 * Marks the imports that exceed `limit` as `needsPro`. Uploaded photos count first, then placed
 * ones, then unplaced ones, each in the order of `photos`.
 */
export function applyImportLimit(photos: readonly Photo[], limit: number): Photo[] {
  const imports = photos.filter(({ source }) => source === 'import');
  const remainingCount = Math.max(0, limit - filterByStatus(imports, 'uploaded').length);
  const pending = [...filterByStatus(imports, 'queued'), ...filterByStatus(imports, 'unplaced')];
  const excess = new Set(pending.slice(remainingCount));
  return photos.map((photo) => (excess.has(photo) ? { ...photo, status: 'needsPro' } : photo));
}
