export { WorkspaceHeader } from './WorkspaceHeader';
