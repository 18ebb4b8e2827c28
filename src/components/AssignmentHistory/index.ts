export { AssignmentHistory } from './AssignmentHistory';
