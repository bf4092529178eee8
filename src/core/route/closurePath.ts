/** The path of the route's screen with that closure's sheet open. */
export function getClosurePath(routeId: string, closureId: string): string {
  return `/routes/${routeId}?closureId=${closureId}`;
}
