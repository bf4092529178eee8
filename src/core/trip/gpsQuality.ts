/** `poor` fixes are too inaccurate to record. `stopped` means that fixes no longer arrive. */
export type GpsQuality = 'searching' | 'good' | 'fair' | 'poor' | 'stopped';
