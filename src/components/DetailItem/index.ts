export { DetailItem } from './DetailItem';
