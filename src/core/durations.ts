export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours, which a calendar day with a daylight-saving change is not. */
export const DAY_MS = 24 * HOUR_MS;
