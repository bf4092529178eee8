import path from 'node:path';

/** Resolves a data file by path, because the `exports` maps of these packages omit them. */
export function resolvePackageFile(relativePath: string): string {
  return path.join(__dirname, '../../node_modules', relativePath);
}
