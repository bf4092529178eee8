/** The state of the latest request. Cached data stays available in every state. */
export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'offline' | 'failed';
