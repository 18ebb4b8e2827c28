export { PagedGroup } from './PagedGroup';
