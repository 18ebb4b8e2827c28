export { WorkspaceGroup } from './WorkspaceGroup';
