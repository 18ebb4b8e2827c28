export { QueryList } from './QueryList';
