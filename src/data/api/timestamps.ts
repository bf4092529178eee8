/** The RFC 3339 form that the API uses for the times of entities. */
export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function parseOptionalTimestamp(timestamp: string | null | undefined): number | null {
  return timestamp ? Date.parse(timestamp) : null;
}
