/** Opened files and the sign-in redirect are handled by their adapters, and are not routes. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!/^(file:|content:|https:)/.test(path)) return path;
  return initial ? '/' : null;
}
