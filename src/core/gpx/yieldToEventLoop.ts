/** Lets touches and rendering run. A resolved promise would not: it continues as a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
