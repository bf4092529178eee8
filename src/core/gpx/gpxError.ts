export const MAX_GPX_BYTES = 10 * 1024 * 1024;

/** The first line of every import failure that the user sees. */
export const GPX_ERROR_TITLE = 'This file has no usable route';

const DETAILS = {
  unreadable: 'It could not be opened. Save it to this phone and try again.',
  tooLarge: 'It is larger than 10 MB.',
  textTooLong: 'One of its names or descriptions is too long.',
  empty: 'It is empty.',
  notGpx: 'It is not a GPX file.',
  malformed: 'It is damaged or incomplete. Try exporting it again.',
  entityDeclaration: 'It has content that Daymark cannot open safely.',
  invalidPosition: 'One of its points has a missing or impossible position.',
  waypointsOnly: 'It has only waypoints, with no track or route joining them.',
  tooFewPoints: 'It has no track or route with at least 2 points.',
  noTimes: 'Its points have no times, so it is a planned route and not a recording.',
  implausibleTimes: 'Its times do not fit a walk or a ride.',
  futureTimes: 'Its times are in the future, so it is not a recording.',
  tooManyDays: 'It covers more than two days. Export each day as its own file.',
} as const;

export type GpxErrorReason = keyof typeof DETAILS;

export class GpxError extends Error {
  readonly reason: GpxErrorReason;
  /** The second line that the user sees, under `GPX_ERROR_TITLE`. */
  readonly detail: string;

  constructor(reason: GpxErrorReason, options?: ErrorOptions) {
    super(`GPX input refused, reason: ${reason}`, options);
    this.name = 'GpxError';
    this.reason = reason;
    this.detail = DETAILS[reason];
  }
}
