export { AssignSheet } from './AssignSheet';
