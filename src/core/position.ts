/** WGS84 degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** One reading from the phone's location service, before any filtering. */
export interface Fix extends Position {
  /** Metres above sea level, or null when the phone has no altitude. */
  altM: number | null;
  /** Horizontal accuracy, or null when the phone reports none. */
  accuracyM: number | null;
  /** The reading's own time, in epoch milliseconds. */
  timeMs: number;
}
