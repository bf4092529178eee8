import { createHash } from 'node:crypto';

import type { ApiSession } from './apiSession';

/** A UUID that is the same for an account and a `key` on every run, so loading is idempotent. */
export function createDemoId({ user }: ApiSession, key: string): string {
  const hex = createHash('sha256').update(`${user.id}/${key}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
