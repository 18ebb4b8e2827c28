export { AssignClientsScreen } from './AssignClientsScreen';
