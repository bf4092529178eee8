import { PHONE_SIZE } from '../../dev/browser/pageContract';

/** Each viewport with the suffix of its screenshots' names. */
export const PHONE_SIZES = [
  ['', PHONE_SIZE],
  ['-small', { width: 360, height: 640 }],
] as const;
