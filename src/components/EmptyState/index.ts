export { EmptyState, MinorEmptyState } from './EmptyState';
