export { QueryStatusItem } from './QueryStatusItem';
