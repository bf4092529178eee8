import { ANONYMOUS_NAME } from './pal';

export type SubjectType = 'pal' | 'cheer' | 'meetRequest' | 'closure';

/** Names another traveller by something of theirs that was on the screen. */
export interface ModerationSubject {
  type: SubjectType;
  id: string;
}

export interface Block {
  id: string;
  subjectType: SubjectType;
  subjectId: string;
  /** Null for an anonymous traveller, for a closure's reporter, and until the server confirms. */
  name: string | null;
  /** Null until the server confirms. */
  createdAtMs: number | null;
}

export function getBlockTitle({ name, subjectType, createdAtMs }: Block): string {
  if (subjectType === 'closure') return 'Reporter of a closure';
  return name ?? (createdAtMs === null ? 'New block' : ANONYMOUS_NAME);
}
