export { BlockedScreen as default } from '@features/pals/BlockedScreen';
