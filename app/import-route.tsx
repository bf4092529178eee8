export { ImportRouteScreen as default } from '@features/gpx/ImportRouteScreen';
