export { ConflictsScreen } from './ConflictsScreen';
