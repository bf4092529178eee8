export { InboxScreen as default } from '@features/pals/InboxScreen';
