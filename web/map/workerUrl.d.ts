declare module 'maplibre-gl/dist/maplibre-gl-worker.mjs' {
  /** The address at which the build serves this file. */
  const workerUrl: string;
  export default workerUrl;
}
