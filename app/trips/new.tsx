export { NewTripScreen as default } from '@features/trips/NewTripScreen';
