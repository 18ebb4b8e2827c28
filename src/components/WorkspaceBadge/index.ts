export { WorkspaceBadge } from './WorkspaceBadge';
