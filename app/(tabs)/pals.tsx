export { PalsScreen as default } from '@features/pals/PalsScreen';
