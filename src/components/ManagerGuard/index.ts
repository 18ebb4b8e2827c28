export { ManagerGuard } from './ManagerGuard';
