import { File, Paths } from 'expo-file-system';

/*
 * expo-file-system overwrites by deleting the target and then moving, so a kill can leave no
 * target. A replacement is therefore written as PARTIAL, renamed to STAGED once it is whole, and
 * only then moved over the target. Each access first finishes a move that was interrupted.
 */
export const PARTIAL_SUFFIX = '.partial';
export const STAGED_SUFFIX = '.staged';

function commitStagedFile(path: string): void {
  const stagedFile = new File(Paths.document, path + STAGED_SUFFIX);
  if (stagedFile.exists) stagedFile.moveSync(new File(Paths.document, path), { overwrite: true });
}

/** The file at `path` in the document directory, whether or not it exists. */
export function getStoredFile(path: string): File {
  commitStagedFile(path);
  return new File(Paths.document, path);
}

export function requireStoredFile(path: string): File {
  const file = getStoredFile(path);
  if (!file.exists) throw new Error(`No stored file exists at path "${path}".`);
  return file;
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** The file to which new content for `path` is written before `replaceStoredFile`. */
export function preparePartialFile(path: string): File {
  const partialFile = new File(Paths.document, path + PARTIAL_SUFFIX);
  createParentDirectory(partialFile);
  return partialFile;
}

/** Moves the complete file `source` to `path`. A kill leaves the previous or the new content. */
export function replaceStoredFile(path: string, source: File): void {
  createParentDirectory(getStoredFile(path));
  source.moveSync(new File(Paths.document, path + STAGED_SUFFIX));
  commitStagedFile(path);
}
